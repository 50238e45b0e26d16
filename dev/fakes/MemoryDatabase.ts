import type { DatabaseFile, SqlConnection } from '@/services/types';
import initSqlJs, { type Database, type SqlValue as SqlJsValue } from 'sql.js';

const sqlJs = initSqlJs();

/** Real SQLite in memory, for Node. The content survives close and open, as a file would. */
export class MemoryDatabase implements DatabaseFile {
  /** Called before each statement. A test throws from it to simulate a failure. */
  beforeStatement: (source: string) => void = () => undefined;
  readonly archived = new Map<string, Database>();

  private initialBytes: Uint8Array | undefined;
  private database: Database | undefined;

  constructor(initialBytes?: Uint8Array) {
    this.initialBytes = initialBytes;
  }

  async open(): Promise<SqlConnection> {
    const database = await this.getDatabase();
    return {
      execAsync: async (source) => {
        this.beforeStatement(source);
        database.exec(source);
      },
      runAsync: async (source, params) => {
        this.beforeStatement(source);
        // sql.js binds booleans as 0 and 1, although its types omit them.
        database.run(source, params as SqlJsValue[]);
      },
      getFirstAsync: async <Row>(source: string) => {
        this.beforeStatement(source);
        const statement = database.prepare(source);
        try {
          return statement.step() ? (statement.getAsObject() as Row) : null;
        } finally {
          statement.free();
        }
      },
      closeAsync: async () => undefined,
    };
  }

  async archive(suffix: string): Promise<void> {
    this.archived.set(suffix, await this.getDatabase());
    this.database = undefined;
    this.initialBytes = undefined;
  }

  async unarchive(suffix: string): Promise<void> {
    this.dispose();
    this.database = this.archived.get(suffix);
    this.archived.delete(suffix);
  }

  /** Frees the WebAssembly memory and discards the content. */
  dispose(): void {
    this.database?.close();
    this.database = undefined;
    this.initialBytes = undefined;
  }

  private async getDatabase(): Promise<Database> {
    this.database ??= new (await sqlJs).Database(this.initialBytes);
    return this.database;
  }
}
