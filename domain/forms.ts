import * as z from 'zod/mini';

import type { CalendarDate } from './calendarDate';
import * as fields from './fields';
import {
  expectedDateCheck,
  FREQUENCIES,
  nonWorkingRangeChecks,
  nonWorkingRangeShape,
  taskTemplateShape,
  waitingItemShape,
} from './records';
import { getNameKey, parseDecimal } from './text';

// A form's input type holds numbers as typed text; its output type is what a command receives.

const decimalText = z.pipe(z.string(), z.transform(parseDecimal));
const percentText = z.pipe(decimalText, fields.percent);

/** The fields that determine the start date. The editor's live preview parses only these. */
export const scheduleFormSchema = z.object({
  dueDate: fields.date,
  dueTime: taskTemplateShape.dueTime,
  effortHours: z.pipe(decimalText, fields.effortHours),
  bufferDays: z.pipe(decimalText, fields.bufferDays),
});

const taskFormSchema = z.object({
  ...taskTemplateShape,
  ...scheduleFormSchema.shape,
  /** When not null, the task goes into the project of this name, which is created if necessary. */
  newProjectName: z.nullable(fields.projectName),
  frequency: z.nullable(z.enum(FREQUENCIES)),
  endDate: z.nullable(fields.date),
});

/** An unchanged savedEndDate is accepted, so that the last occurrence of a recurrence can be postponed. */
export function createTaskFormSchema(savedEndDate: CalendarDate | null): typeof taskFormSchema {
  return taskFormSchema.check(
    z.refine(
      ({ frequency, endDate, dueDate }) =>
        !frequency || !endDate || endDate === savedEndDate || endDate >= dueDate,
      { path: ['endDate'], error: 'endBeforeDue' },
    ),
  );
}

export const waitingFormSchema = z.object(waitingItemShape).check(expectedDateCheck);

const followUpFormSchema = z.object({ expectedDate: fields.date });

export function createFollowUpFormSchema(minDate: CalendarDate): typeof followUpFormSchema {
  return followUpFormSchema.check(
    z.refine((form) => form.expectedDate >= minDate, { path: ['expectedDate'], error: 'followUpTooEarly' }),
  );
}

export const nonWorkingRangeFormSchema = z.object(nonWorkingRangeShape).check(...nonWorkingRangeChecks);

export const reviewFormSchema = z.object({ actualPercent: percentText });

const projectFormSchema = z.object({ name: fields.projectName, color: fields.color });

export function createProjectFormSchema(otherNames: string[]): typeof projectFormSchema {
  const usedKeys = new Set(otherNames.map(getNameKey));
  return projectFormSchema.check(
    z.refine((form) => !usedKeys.has(getNameKey(form.name)), { path: ['name'], error: 'projectNameTaken' }),
  );
}

const checkpointFormSchema = z.object({ date: fields.date, label: fields.label, targetPercent: percentText });

type CheckpointListFormSchema = z.ZodMiniObject<{ checkpoints: z.ZodMiniArray<typeof checkpointFormSchema> }>;

export function createCheckpointListFormSchema(
  minDate: CalendarDate,
  maxDate: CalendarDate,
): CheckpointListFormSchema {
  const rangeCheck = z.refine<{ date: CalendarDate }>(({ date }) => date >= minDate && date <= maxDate, {
    path: ['date'],
    error: 'checkpointOutOfRange',
  });
  return z.object({ checkpoints: z.array(checkpointFormSchema.check(rangeCheck)) });
}

export type TaskFormInput = z.input<typeof taskFormSchema>;
export type TaskFormValues = z.output<typeof taskFormSchema>;
export type WaitingFormValues = z.output<typeof waitingFormSchema>;
export type ProjectFormValues = z.output<typeof projectFormSchema>;
export type CheckpointFormValues = z.output<typeof checkpointFormSchema>;
export type CheckpointListFormValues = z.output<CheckpointListFormSchema>;
export type NonWorkingRangeFormValues = z.output<typeof nonWorkingRangeFormSchema>;
