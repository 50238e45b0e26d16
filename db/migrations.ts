import { SCHEMA_VERSION } from '@/constants/limits';
import type { Dataset } from '@/domain/dataset';
import type { SqlConnection } from '@/services/types';

import { CREATE_SCHEMA_1 } from './schema1';
import { runInTransaction } from './transaction';
import { writeSingleRow } from './write';

/** MIGRATIONS[n] upgrades schema n to n + 1. Its length equals SCHEMA_VERSION. */
export const MIGRATIONS: readonly string[] = [CREATE_SCHEMA_1];

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`Database schemaVersion ${schemaVersion} is newer than the supported version ${SCHEMA_VERSION}`);
  }
}

async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  const isEmpty = !(await connection.getFirstAsync('SELECT name FROM sqlite_schema'));
  if (isEmpty) return 0;
  const row = await connection.getFirstAsync<{ schemaVersion: number }>('SELECT schemaVersion FROM settings');
  if (!row) throw new Error('Table settings has no row, so schemaVersion is unknown');
  return row.schemaVersion;
}

/** Configures the connection and upgrades the schema. A new database receives the rows of initialData. */
export async function migrateDatabase(connection: SqlConnection, initialData: Dataset): Promise<void> {
  await connection.execAsync('PRAGMA busy_timeout = 5000; PRAGMA foreign_keys = ON');
  const schemaVersion = await readSchemaVersion(connection);
  if (schemaVersion > SCHEMA_VERSION) throw new NewerSchemaError(schemaVersion);

  await connection.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA cache_size = -16000',
  );
  if (schemaVersion === SCHEMA_VERSION) return;

  await runInTransaction(connection, async () => {
    for (const migration of MIGRATIONS.slice(schemaVersion)) await connection.execAsync(migration);
    if (schemaVersion === 0) {
      await writeSingleRow(connection, 'settings', initialData.settings);
      await writeSingleRow(connection, 'deviceState', initialData.deviceState);
    }
    await connection.runAsync('UPDATE settings SET schemaVersion = ?', [SCHEMA_VERSION]);
  });
}
