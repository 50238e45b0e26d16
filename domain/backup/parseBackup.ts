import * as z from 'zod/mini';

import { LIMITS, SCHEMA_VERSION } from '@/constants/limits';

import { sumBy } from '../collections';
import { mapTables, TABLE_NAMES, type RecordTypes, type TableName, type UserData } from '../dataset';
import * as fields from '../fields';
import * as records from '../records';
import { BackupError } from './backupError';
import { assertIntegrity } from './checkIntegrity';
import { decodeBackup } from './decodeBackup';

const RECORDS_PER_PROGRESS_STEP = 1000;
const OPTIONAL_TABLES: readonly TableName[] = ['recurrences', 'nonWorkingDays'];

export interface Backup extends UserData {
  exportedAt: string | null;
}

/** Receives the completed fraction. Long work awaits the result, so the callback can yield to the UI. */
export type ProgressCallback = (fraction: number) => void | Promise<void>;

const headerSchema = z.looseObject({
  schemaVersion: z.int().check(z.positive()),
  exportedAt: z.catch(z.nullable(fields.timestamp), null),
});

let compiledTaskSchema: typeof records.taskSchema | undefined;

/** Tasks dominate a large file. The schema is compiled on first use, to keep that cost out of the launch. */
function getTaskSchema(): typeof records.taskSchema {
  return (compiledTaskSchema ??= z.compile(records.taskSchema));
}

/** Replaces a missing updatedAt with the latest of the record's other timestamps. */
function resolveUpdatedAt(updatedAt: string, ...otherTimestamps: (string | null)[]): string {
  if (updatedAt !== records.UNKNOWN_TIMESTAMP) return updatedAt;
  return otherTimestamps.reduce<string>(
    (latest, other) => (other && other > latest ? other : latest),
    updatedAt,
  );
}

/** Each parser throws a zod error. Derived fields get initial values, which the commit recomputes. */
const RECORD_PARSERS: { [Name in TableName]: (value: unknown) => RecordTypes[Name] } = {
  projects: (value) => {
    const project = records.projectSchema.parse(value);
    return { ...project, updatedAt: resolveUpdatedAt(project.updatedAt, project.createdAt) };
  },
  recurrences: (value) => {
    const recurrence = records.recurrenceSchema.parse(value);
    return { ...recurrence, updatedAt: resolveUpdatedAt(recurrence.updatedAt, recurrence.createdAt) };
  },
  tasks: (value) => {
    const task = getTaskSchema().parse(value);
    return Object.assign(task, { startBy: task.dueDate, notificationId: null });
  },
  checkpoints: (value) => {
    const checkpoint = records.checkpointSchema.parse(value);
    const updatedAt = resolveUpdatedAt(checkpoint.updatedAt, checkpoint.reviewedAt);
    return { ...checkpoint, updatedAt, notificationId: null };
  },
  waitingItems: (value) => {
    const item = records.waitingItemSchema.parse(value);
    const updatedAt = resolveUpdatedAt(item.updatedAt, item.createdAt, item.receivedAt);
    return { ...item, updatedAt, notificationId: null };
  },
  nonWorkingDays: (value) => records.nonWorkingRangeSchema.parse(value),
};

function getInvalidField(error: z.core.$ZodError): string {
  return String(error.issues[0]?.path[0] ?? '');
}

function parseRecord<Name extends TableName>(
  table: Name,
  value: unknown,
  position: number,
): RecordTypes[Name] {
  try {
    return RECORD_PARSERS[table](value);
  } catch (error) {
    if (!(error instanceof z.core.$ZodError)) throw error;
    const field = getInvalidField(error);
    throw new BackupError(
      field ? { type: 'invalidField', table, position, field } : { type: 'invalidRecord', table, position },
    );
  }
}

function getTableValues(file: Record<string, unknown>, table: TableName): unknown[] {
  const values = file[table];
  if (Array.isArray(values)) return values;
  if (values === undefined && OPTIONAL_TABLES.includes(table)) return [];
  throw new BackupError({ type: 'missingTable', table });
}

/** Validates the whole file. Throws BackupError at the first problem. */
export async function parseBackup(bytes: Uint8Array, onProgress?: ProgressCallback): Promise<Backup> {
  const file = headerSchema.safeParse(decodeBackup(bytes)).data;
  if (!file) throw new BackupError({ type: 'notBackup' });
  if (file.schemaVersion > SCHEMA_VERSION) throw new BackupError({ type: 'newerVersion' });

  const valuesByTable = mapTables((table) => getTableValues(file, table));
  const totalCount = sumBy(TABLE_NAMES, (table) => valuesByTable[table].length);
  if (totalCount > LIMITS.backupRecordCount) throw new BackupError({ type: 'tooManyRecords' });

  const settings = records.settingsSchema.safeParse(file.settings);
  if (!settings.success)
    throw new BackupError({ type: 'invalidSettings', field: getInvalidField(settings.error) });

  let parsedCount = 0;
  async function parseTable<Name extends TableName>(table: Name): Promise<Map<string, RecordTypes[Name]>> {
    const recordsById = new Map<string, RecordTypes[Name]>();
    for (const value of valuesByTable[table]) {
      const position = recordsById.size + 1;
      const record = parseRecord(table, value, position);
      if (recordsById.has(record.id)) throw new BackupError({ type: 'duplicateId', table, position });
      recordsById.set(record.id, record);
      if (++parsedCount % RECORDS_PER_PROGRESS_STEP === 0) await onProgress?.(parsedCount / totalCount);
    }
    return recordsById;
  }

  const backup: Backup = {
    exportedAt: file.exportedAt,
    settings: settings.data,
    projects: await parseTable('projects'),
    recurrences: await parseTable('recurrences'),
    tasks: await parseTable('tasks'),
    checkpoints: await parseTable('checkpoints'),
    waitingItems: await parseTable('waitingItems'),
    nonWorkingDays: await parseTable('nonWorkingDays'),
  };
  assertIntegrity(backup);
  return backup;
}
