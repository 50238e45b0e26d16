import type { TaskFormValues } from '@/domain/forms';
import { sortByDueDate } from '@/domain/task';
import type { EditScope } from '@/store/commands/recurrences';
import { editTask } from '@/store/commands/tasks';

import { buildTaskValues } from './records';
import { TestPhone } from './TestPhone';

export const MONTHLY = { frequency: 'monthly', dueDate: '2027-01-31' } as const;

export function listValues(phone: TestPhone, field: 'dueDate' | 'title' | 'id' = 'dueDate') {
  return sortByDueDate(phone.data.tasks.values()).map((task) => task[field]);
}

export async function launchWithSeries(overrides: Partial<TaskFormValues> = MONTHLY) {
  const phone = await TestPhone.launch();
  await phone.addTask('s', overrides);
  return phone;
}

export function editOccurrence(
  phone: TestPhone,
  id: string,
  overrides: Partial<TaskFormValues>,
  scope: EditScope = 'following',
) {
  const values = buildTaskValues({ frequency: 'monthly', dueDate: phone.getTask(id).dueDate, ...overrides });
  return phone.execute(editTask(id, values, scope));
}

export async function launchCopyOf(source: TestPhone) {
  const phone = await TestPhone.launch();
  phone.services.clock.setTime(source.services.clock.getTime() + 60_000);
  await phone.importBytes(source.exportBytes(), 'replace');
  return phone;
}
