import type { ProgressCallback } from '@/domain/backup/parseBackup';
import { splitIntoChunks } from '@/domain/collections';
import { countChangedRecords, TABLE_NAMES, type ChangeSet } from '@/domain/dataset';
import type { Project } from '@/domain/records';
import type { SqlConnection, SqlValue } from '@/services/types';

import { listColumns, type RowTypes } from './columns';
import { runInTransaction } from './transaction';

/** Keeps the widest table, of 18 columns, below SQLite's limit of 32,766 variables. */
const ROWS_PER_STATEMENT = 500;

function createPlaceholders(valueCount: number): string {
  return `(${new Array(valueCount).fill('?').join(',')})`;
}

function listValues(table: keyof RowTypes, rows: readonly object[]): SqlValue[] {
  const columns = listColumns(table);
  const values: SqlValue[] = [];
  for (const row of rows as readonly Record<string, SqlValue>[]) {
    for (const { name, type } of columns)
      values.push(type === 'json' ? JSON.stringify(row[name]) : row[name]!);
  }
  return values;
}

/** Uses ON CONFLICT because INSERT OR REPLACE would cascade-delete the row's children. */
function createUpsertStatement(table: string, columnNames: string[], rowCount: number): string {
  const rows = new Array(rowCount).fill(createPlaceholders(columnNames.length));
  const assignments = columnNames.filter((name) => name !== 'id').map((name) => `${name} = excluded.${name}`);
  return `INSERT INTO ${table} (${columnNames.join(', ')}) VALUES ${rows.join(',')}
    ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;
}

function listColumnNames(table: keyof RowTypes): string[] {
  return listColumns(table).map(({ name }) => name);
}

export async function writeSingleRow<Table extends 'settings' | 'deviceState'>(
  connection: SqlConnection,
  table: Table,
  row: RowTypes[Table],
): Promise<void> {
  const statement = createUpsertStatement(table, ['id', ...listColumnNames(table)], 1);
  await connection.runAsync(statement, [1, ...listValues(table, [row])]);
}

/** SQLite checks UNIQUE row by row, so two projects can exchange names only through temporary ones. */
async function assignTemporaryProjectNames(connection: SqlConnection, projects: Project[]): Promise<void> {
  for (const chunk of splitIntoChunks(projects, ROWS_PER_STATEMENT)) {
    await connection.runAsync(
      `UPDATE projects SET name = ' ' || rowid WHERE id IN ${createPlaceholders(chunk.length)}`,
      chunk.map((project) => project.id),
    );
  }
}

/** Writes all changes in one transaction, or none of them. */
export function writeChanges(
  connection: SqlConnection,
  changes: ChangeSet,
  onProgress?: ProgressCallback,
): Promise<void> {
  const totalCount = countChangedRecords(changes);
  let writtenCount = 0;
  const runStatement = async (statement: string, values: SqlValue[], rowCount: number): Promise<void> => {
    await connection.runAsync(statement, values);
    writtenCount += rowCount;
    await onProgress?.(writtenCount / totalCount);
  };

  return runInTransaction(connection, async () => {
    for (const table of [...TABLE_NAMES].reverse()) {
      for (const ids of splitIntoChunks(changes.tables[table].deletedIds, ROWS_PER_STATEMENT)) {
        await runStatement(
          `DELETE FROM ${table} WHERE id IN ${createPlaceholders(ids.length)}`,
          ids,
          ids.length,
        );
      }
    }
    await assignTemporaryProjectNames(connection, changes.tables.projects.upserted);
    for (const table of TABLE_NAMES) {
      for (const rows of splitIntoChunks<object>(changes.tables[table].upserted, ROWS_PER_STATEMENT)) {
        const statement = createUpsertStatement(table, listColumnNames(table), rows.length);
        await runStatement(statement, listValues(table, rows), rows.length);
      }
    }
    if (changes.settings) await writeSingleRow(connection, 'settings', changes.settings);
    if (changes.deviceState) await writeSingleRow(connection, 'deviceState', changes.deviceState);
  });
}
