import { SCHEMA_VERSION } from '@/constants/limits';

import type {
  Checkpoint,
  NonWorkingRange,
  Project,
  Recurrence,
  Settings,
  Task,
  WaitingItem,
} from './records';

export interface RecordTypes {
  projects: Project;
  recurrences: Recurrence;
  tasks: Task;
  checkpoints: Checkpoint;
  waitingItems: WaitingItem;
  nonWorkingDays: NonWorkingRange;
}

export type TableName = keyof RecordTypes;

/** A table comes after every table that it references. */
export const TABLE_NAMES: readonly TableName[] = [
  'projects',
  'recurrences',
  'tasks',
  'checkpoints',
  'waitingItems',
  'nonWorkingDays',
];

export type Tables = { readonly [Name in TableName]: ReadonlyMap<string, RecordTypes[Name]> };

/** State of this installation. It is not part of a backup. */
export interface DeviceState {
  hasRequestedPermission: boolean;
  isReminderBannerDismissed: boolean;
  hasChangesSinceSnapshot: boolean;
  lastExportedAt: string | null;
  /** Time of the first change after the last export, or of the last dismissal of the export prompt. */
  unexportedSince: string | null;
}

/** The content of a backup. */
export interface UserData extends Tables {
  readonly settings: Settings;
}

export interface Dataset extends UserData {
  readonly deviceState: DeviceState;
}

export interface TableChanges<Name extends TableName> {
  upserted: RecordTypes[Name][];
  deletedIds: string[];
}

export interface ChangeSet {
  tables: { [Name in TableName]: TableChanges<Name> };
  settings?: Settings;
  deviceState?: DeviceState;
}

export function mapTables<Value>(getValue: (name: TableName) => Value): Record<TableName, Value> {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, getValue(name)])) as Record<TableName, Value>;
}

export function countRecords(tables: Tables): number {
  return TABLE_NAMES.reduce((recordCount, name) => recordCount + tables[name].size, 0);
}

export function countChangedRecords({ tables }: ChangeSet): number {
  return TABLE_NAMES.reduce(
    (recordCount, name) => recordCount + tables[name].upserted.length + tables[name].deletedIds.length,
    0,
  );
}

export function createEmptyDataset(language: Settings['language']): Dataset {
  return {
    ...mapTables(() => new Map<string, never>()),
    settings: {
      theme: 'system',
      highContrast: false,
      textSize: 'm',
      language,
      focusHoursPerDay: 4,
      countWeekends: false,
      skipKoreanHolidays: false,
      reminderTime: '09:00',
      dailySummary: true,
      schemaVersion: SCHEMA_VERSION,
    },
    deviceState: {
      hasRequestedPermission: false,
      isReminderBannerDismissed: false,
      hasChangesSinceSnapshot: false,
      lastExportedAt: null,
      unexportedSince: null,
    },
  };
}
