import type { DeviceState, RecordTypes } from '@/domain/dataset';
import type { Settings } from '@/domain/records';

/** 'boolean' is stored as 0 or 1, and 'json' as JSON text. */
export type ColumnType = 'value' | 'boolean' | 'json';

export interface RowTypes extends RecordTypes {
  settings: Settings;
  deviceState: DeviceState;
}

const TASK_TEMPLATE_COLUMNS = {
  title: 'value',
  notes: 'value',
  projectId: 'value',
  dueTime: 'value',
  effortHours: 'value',
  bufferDays: 'value',
} as const;

/** Every field of every record. The type check fails when a record has a field without a column. */
const COLUMNS: { [Table in keyof RowTypes]: Record<keyof RowTypes[Table], ColumnType> } = {
  settings: {
    theme: 'value',
    highContrast: 'boolean',
    textSize: 'value',
    language: 'value',
    focusHoursPerDay: 'value',
    countWeekends: 'boolean',
    skipKoreanHolidays: 'boolean',
    reminderTime: 'value',
    dailySummary: 'boolean',
    schemaVersion: 'value',
  },
  deviceState: {
    hasRequestedPermission: 'boolean',
    isReminderBannerDismissed: 'boolean',
    hasChangesSinceSnapshot: 'boolean',
    lastExportedAt: 'value',
    unexportedSince: 'value',
  },
  projects: { id: 'value', name: 'value', color: 'value', createdAt: 'value', updatedAt: 'value' },
  recurrences: {
    id: 'value',
    ...TASK_TEMPLATE_COLUMNS,
    checkpoints: 'json',
    frequency: 'value',
    anchorDate: 'value',
    anchorIndex: 'value',
    endDate: 'value',
    skippedIndexes: 'json',
    createdAt: 'value',
    updatedAt: 'value',
  },
  tasks: {
    id: 'value',
    ...TASK_TEMPLATE_COLUMNS,
    dueDate: 'value',
    startBy: 'value',
    status: 'value',
    progressPercent: 'value',
    startedAt: 'value',
    completedAt: 'value',
    recurrenceId: 'value',
    occurrenceIndex: 'value',
    notificationId: 'value',
    createdAt: 'value',
    updatedAt: 'value',
  },
  checkpoints: {
    id: 'value',
    taskId: 'value',
    date: 'value',
    label: 'value',
    targetPercent: 'value',
    actualPercent: 'value',
    reviewedAt: 'value',
    notificationId: 'value',
    updatedAt: 'value',
  },
  waitingItems: {
    id: 'value',
    subject: 'value',
    waitingOn: 'value',
    sentDate: 'value',
    expectedDate: 'value',
    linkedTaskId: 'value',
    notes: 'value',
    status: 'value',
    followUpCount: 'value',
    receivedAt: 'value',
    notificationId: 'value',
    createdAt: 'value',
    updatedAt: 'value',
  },
  nonWorkingDays: { id: 'value', startDate: 'value', endDate: 'value', label: 'value', updatedAt: 'value' },
};

export function listColumns(table: keyof RowTypes): { name: string; type: ColumnType }[] {
  return Object.entries<ColumnType>(COLUMNS[table]).map(([name, type]) => ({ name, type }));
}
