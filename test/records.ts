import type { TaskFormValues, WaitingFormValues } from '@/domain/forms';
import type { Checkpoint, Task, WaitingItem } from '@/domain/records';
import { computeStartBy } from '@/domain/startDate';
import { createTask } from '@/domain/task';
import { createWorkCalendar, type PlanningSettings } from '@/domain/workCalendar';

/** A Monday. */
export const TODAY = '2027-01-11';
export const NOW = { date: TODAY, time: '08:00' };
export const TIMESTAMP = '2027-01-01T00:00:00.000Z';

export function createCalendar(
  settings: Partial<PlanningSettings> = {},
  ranges: { startDate: string; endDate: string }[] = [],
) {
  return createWorkCalendar(
    { focusHoursPerDay: 4, countWeekends: false, skipKoreanHolidays: false, ...settings },
    ranges,
  );
}

export const CALENDAR = createCalendar();

/** By default, due on Friday 2027-01-22 and starting on Monday 2027-01-18. */
export function buildTaskValues(overrides: Partial<TaskFormValues> = {}): TaskFormValues {
  return {
    title: 'Report',
    notes: '',
    projectId: null,
    newProjectName: null,
    dueDate: '2027-01-22',
    dueTime: null,
    effortHours: 10,
    bufferDays: 1,
    frequency: null,
    endDate: null,
    ...overrides,
  };
}

export function buildTask(overrides: Partial<Task> = {}, calendar = CALENDAR): Task {
  const values = buildTaskValues();
  const task = { ...createTask('task', values, values.dueDate, TIMESTAMP), ...overrides };
  return { ...task, startBy: overrides.startBy ?? computeStartBy(task, calendar) };
}

export function buildCheckpoint(overrides: Partial<Checkpoint> = {}): Checkpoint {
  return {
    id: 'checkpoint',
    taskId: 'task',
    date: '2027-01-20',
    label: 'Draft',
    targetPercent: 50,
    actualPercent: null,
    reviewedAt: null,
    notificationId: null,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildWaitingValues(overrides: Partial<WaitingFormValues> = {}): WaitingFormValues {
  return {
    subject: 'Contract',
    waitingOn: 'Legal',
    sentDate: '2027-01-04',
    expectedDate: '2027-01-20',
    linkedTaskId: null,
    notes: '',
    ...overrides,
  };
}

export function buildWaitingItem(overrides: Partial<WaitingItem> = {}): WaitingItem {
  return {
    id: 'item',
    ...buildWaitingValues(),
    status: 'waiting',
    followUpCount: 0,
    receivedAt: null,
    notificationId: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}
