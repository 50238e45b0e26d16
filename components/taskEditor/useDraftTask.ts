import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { useAppState } from '@/contexts/SessionContext';
import { scheduleFormSchema, type TaskFormInput } from '@/domain/forms';
import type { Task } from '@/domain/records';
import { computeStartBy } from '@/domain/startDate';
import { selectCalendar } from '@/store/selectors';

/** Returns `baseTask` with the schedule that is being typed, or null while that schedule is invalid. */
export function useDraftTask(baseTask: Task): Task | null {
  const calendar = useAppState(selectCalendar);
  const [dueDate, dueTime, effortHours, bufferDays] = useWatch<
    TaskFormInput,
    ['dueDate', 'dueTime', 'effortHours', 'bufferDays']
  >({ name: ['dueDate', 'dueTime', 'effortHours', 'bufferDays'] });

  return useMemo(() => {
    const schedule = scheduleFormSchema.safeParse({ dueDate, dueTime, effortHours, bufferDays }).data;
    return schedule ? { ...baseTask, ...schedule, startBy: computeStartBy(schedule, calendar) } : null;
  }, [baseTask, dueDate, dueTime, effortHours, bufferDays, calendar]);
}
