import * as z from 'zod/mini';

import { LIMITS, SCHEMA_VERSION } from '@/constants/limits';

import { countDays, type CalendarDate } from './calendarDate';
import * as fields from './fields';

// One schema per record. Derived fields (startBy, notificationId) are not part of a schema: import recomputes them.

/** Replaces a missing updatedAt. It is older than any real edit, so Merge keeps the local record. */
export const UNKNOWN_TIMESTAMP = '1970-01-01T00:00:00.000Z';

const updatedAt = z._default(fields.timestamp, UNKNOWN_TIMESTAMP);

export const projectSchema = z.object({
  id: fields.id,
  name: fields.projectName,
  color: fields.color,
  createdAt: fields.timestamp,
  updatedAt,
});

/** The fields that an occurrence takes from its recurrence. */
export const taskTemplateShape = {
  title: fields.title,
  notes: fields.notes,
  projectId: z.nullable(fields.id),
  dueTime: z.nullable(fields.time),
  effortHours: fields.effortHours,
  bufferDays: fields.bufferDays,
};

export const taskSchema = z
  .object({
    id: fields.id,
    ...taskTemplateShape,
    dueDate: fields.date,
    status: z.enum(['not_started', 'in_progress', 'done', 'archived']),
    progressPercent: z._default(fields.percent, 0),
    startedAt: z.nullable(fields.timestamp),
    completedAt: z.nullable(fields.timestamp),
    recurrenceId: z._default(z.nullable(fields.id), null),
    occurrenceIndex: z._default(z.nullable(fields.count), null),
    createdAt: fields.timestamp,
    updatedAt: fields.timestamp,
  })
  .check(
    z.refine((task) => (task.recurrenceId === null) === (task.occurrenceIndex === null), {
      path: ['occurrenceIndex'],
    }),
  );

export const checkpointSchema = z.object({
  id: fields.id,
  taskId: fields.id,
  date: fields.date,
  label: fields.label,
  targetPercent: fields.percent,
  actualPercent: z.nullable(fields.percent),
  reviewedAt: z.nullable(fields.timestamp),
  updatedAt,
});

export const waitingItemShape = {
  subject: fields.subject,
  waitingOn: fields.label,
  sentDate: fields.date,
  expectedDate: fields.date,
  linkedTaskId: z.nullable(fields.id),
  notes: fields.notes,
};

export const expectedDateCheck = z.refine<{ sentDate: CalendarDate; expectedDate: CalendarDate }>(
  (item) => item.expectedDate >= item.sentDate,
  { path: ['expectedDate'], error: 'expectedBeforeSent' },
);

export const waitingItemSchema = z
  .object({
    id: fields.id,
    ...waitingItemShape,
    status: z.enum(['waiting', 'followed_up', 'received']),
    followUpCount: fields.count,
    receivedAt: z.nullable(fields.timestamp),
    createdAt: fields.timestamp,
    updatedAt,
  })
  .check(expectedDateCheck);

export const FREQUENCIES = ['weekly', 'biweekly', 'monthly', 'yearly'] as const;

const checkpointTemplateSchema = z.object({
  label: fields.label,
  targetPercent: fields.percent,
  /** 0 is the start date and 1 the due date, measured in work days. */
  position: z.number().check(z.gte(0), z.lte(1)),
});

export const recurrenceSchema = z.object({
  id: fields.id,
  ...taskTemplateShape,
  checkpoints: z.array(checkpointTemplateSchema),
  frequency: z.enum(FREQUENCIES),
  /** The due date at anchorIndex. Occurrences are generated only for greater indexes. */
  anchorDate: fields.date,
  anchorIndex: fields.count,
  endDate: z.nullable(fields.date),
  skippedIndexes: z.array(fields.count),
  createdAt: fields.timestamp,
  updatedAt,
});

export const nonWorkingRangeShape = { startDate: fields.date, endDate: fields.date, label: fields.label };

type DateRange = { startDate: CalendarDate; endDate: CalendarDate };

export const nonWorkingRangeChecks = [
  z.refine<DateRange>((range) => range.endDate >= range.startDate, {
    path: ['endDate'],
    error: 'endBeforeStart',
  }),
  z.refine<DateRange>((range) => countDays(range.startDate, range.endDate) < LIMITS.nonWorkingRangeDays, {
    path: ['endDate'],
    error: 'rangeTooLong',
  }),
];

export const nonWorkingRangeSchema = z
  .object({ id: fields.id, ...nonWorkingRangeShape, updatedAt })
  .check(...nonWorkingRangeChecks);

export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  highContrast: z.boolean(),
  textSize: z.enum(['s', 'm', 'l']),
  language: z.enum(['ko', 'en']),
  focusHoursPerDay: fields.focusHours,
  countWeekends: z.boolean(),
  skipKoreanHolidays: z._default(z.boolean(), false),
  reminderTime: fields.time,
  dailySummary: z._default(z.boolean(), true),
  schemaVersion: z._default(z.literal(SCHEMA_VERSION), SCHEMA_VERSION),
});

interface ReminderOwner {
  notificationId: string | null;
}

export type Project = z.output<typeof projectSchema>;
export type Task = z.output<typeof taskSchema> & ReminderOwner & { startBy: CalendarDate };
export type TaskTemplate = Pick<Task, keyof typeof taskTemplateShape>;
export type Checkpoint = z.output<typeof checkpointSchema> & ReminderOwner;
export type CheckpointTemplate = z.output<typeof checkpointTemplateSchema>;
export type WaitingItem = z.output<typeof waitingItemSchema> & ReminderOwner;
export type Recurrence = z.output<typeof recurrenceSchema>;
export type Frequency = Recurrence['frequency'];
export type NonWorkingRange = z.output<typeof nonWorkingRangeSchema>;
export type Settings = z.output<typeof settingsSchema>;
