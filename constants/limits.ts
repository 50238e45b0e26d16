export const LIMITS = {
  titleLength: 120,
  notesLength: 2000,
  projectNameLength: 40,
  minDate: '2000-01-01',
  maxDate: '2100-12-31',
  nonWorkingRangeDays: 366,
  scheduledReminderCount: 60,
  backupMegabytes: 100,
  backupRecordCount: 200_000,
  backupNestingDepth: 32,
} as const;

export const MAX_BACKUP_BYTES = LIMITS.backupMegabytes * 1024 * 1024;

export interface NumberRange {
  min: number;
  max: number;
  step: number;
}

export const EFFORT_HOURS_RANGE: NumberRange = { min: 0.5, max: 500, step: 0.5 };
export const BUFFER_DAYS_RANGE: NumberRange = { min: 0, max: 60, step: 1 };
export const FOCUS_HOURS_RANGE: NumberRange = { min: 1, max: 12, step: 1 };
export const PERCENT_RANGE: NumberRange = { min: 0, max: 100, step: 5 };

/** The "within 2 days" window of the risk rules, in calendar days. */
export const SOON_DAY_COUNT = 2;

/** Version of the database schema and of the backup format. */
export const SCHEMA_VERSION = 1;
