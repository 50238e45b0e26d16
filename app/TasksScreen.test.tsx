import { screen } from '@testing-library/react-native';

import { addSampleData } from '@/dev/sample/sampleData';
import { addTask } from '@/store/commands/tasks';
import { buildTaskValues } from '@/test/records';
import {
  chooseOption,
  launchAppWith,
  listVisible,
  openTab,
  performRowAction,
  tap,
  typeText,
} from '@/test/screens';

async function openTasks(command = addSampleData('en')) {
  await launchAppWith(command);
  await openTab('Tasks');
}

test('tasks are grouped by project', async () => {
  await openTasks();
  const expected = [
    'Client',
    'Brand guide',
    'Personal',
    'Visa application',
    'University',
    'Statistics report',
  ];
  expect(listVisible(...expected)).toEqual(expected);
});

test.each([
  ['Open', 'Brand guide'],
  ['Done', 'Tax documents'],
  ['Archived', 'Old portfolio site'],
])('the %s filter shows %s', async (filter, expected) => {
  await openTasks();
  await chooseOption(filter);
  expect(listVisible('Brand guide', 'Tax documents', 'Old portfolio site')).toEqual([expected]);
});

test('initial consonants find a task', async () => {
  await openTasks(addSampleData('ko'));
  await typeText('Search tasks', 'ㅂㄱㅅ');
  expect(listVisible('통계학 보고서', '비자 신청')).toEqual(['통계학 보고서']);
});

test('a search without a match says so', async () => {
  await openTasks();
  await typeText('Search tasks', '%');
  expect(screen.getByText('No matching tasks')).toBeOnTheScreen();
});

test('a screen reader can archive a row', async () => {
  await openTasks();
  await performRowAction('Brand guide', 'Archive');
  expect(listVisible('Brand guide', 'Task archived')).toEqual(['Task archived']);
});

test('cancelling the confirmation keeps the task', async () => {
  await openTasks();
  await performRowAction('Brand guide', 'Delete');
  await tap('Cancel');
  expect(screen.getByText('Brand guide')).toBeOnTheScreen();
});

test('Skip all removes the missed occurrences and keeps the current and the next', async () => {
  await openTasks(addTask('s', buildTaskValues({ dueDate: '2026-12-22', frequency: 'weekly' })));
  expect(listVisible('Report', '3 missed')).toEqual(['Report', '3 missed', 'Report', 'Report']);
  await tap('Skip all');
  expect(listVisible('Report', '3 missed')).toEqual(['Report', 'Report']);
});
