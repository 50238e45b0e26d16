import { indexById } from '@/domain/collections';
import type { Dataset } from '@/domain/dataset';
import type { SqlConnection } from '@/services/types';

import { listColumns, type ColumnType, type RowTypes } from './columns';

const IS_OPEN_TASK = "status IN ('not_started', 'in_progress')";

function toJsonExpression(name: string, type: ColumnType): string {
  if (type === 'boolean') return `json(iif(${name}, 'true', 'false'))`;
  return type === 'json' ? `json(${name})` : name;
}

/** Reads rows as one JSON string, which crosses the native boundary once instead of once per value. */
async function readRows<Table extends keyof RowTypes>(
  connection: SqlConnection,
  table: Table,
  condition = 'TRUE',
): Promise<RowTypes[Table][]> {
  const properties = listColumns(table).map(({ name, type }) => `'${name}', ${toJsonExpression(name, type)}`);
  const result = await connection.getFirstAsync<{ rows: string }>(
    `SELECT json_group_array(json_object(${properties.join(', ')})) AS rows FROM ${table} WHERE ${condition}`,
  );
  return JSON.parse(result!.rows);
}

async function readSingleRow<Table extends 'settings' | 'deviceState'>(
  connection: SqlConnection,
  table: Table,
): Promise<RowTypes[Table]> {
  const [row] = await readRows(connection, table);
  if (!row) throw new Error(`Table ${table} has no row`);
  return row;
}

/** Reads everything except done and archived tasks, which the first screen does not need. */
export async function readLaunchData(connection: SqlConnection): Promise<Dataset> {
  return {
    settings: await readSingleRow(connection, 'settings'),
    deviceState: await readSingleRow(connection, 'deviceState'),
    projects: indexById(await readRows(connection, 'projects')),
    recurrences: indexById(await readRows(connection, 'recurrences')),
    tasks: indexById(await readRows(connection, 'tasks', IS_OPEN_TASK)),
    checkpoints: indexById(await readRows(connection, 'checkpoints')),
    waitingItems: indexById(await readRows(connection, 'waitingItems')),
    nonWorkingDays: indexById(await readRows(connection, 'nonWorkingDays')),
  };
}

/** Returns the result of readLaunchData completed with the done and archived tasks. */
export async function addClosedTasks(connection: SqlConnection, launchData: Dataset): Promise<Dataset> {
  const closedTasks = await readRows(connection, 'tasks', `NOT ${IS_OPEN_TASK}`);
  return { ...launchData, tasks: indexById([...launchData.tasks.values(), ...closedTasks]) };
}
