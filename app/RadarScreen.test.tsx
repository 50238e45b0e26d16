import { screen } from '@testing-library/react-native';

import { addSampleData } from '@/dev/sample/sampleData';
import { addTask } from '@/store/commands/tasks';
import type { Command } from '@/store/draft';
import { buildTaskValues } from '@/test/records';
import { chooseOption, getControl, getField, launchAppWith, listVisible, openTab, tap } from '@/test/screens';

const TITLES_BY_RISK = [
  'Visa application',
  'Thesis chapter 2',
  'Signed contract',
  'Statistics report',
  'Product photos',
];

async function openRadar(commands: Command[] = [addSampleData('en')]) {
  await launchAppWith(...commands);
  await openTab('Radar');
}

test('rows are sorted by risk, then by start date', async () => {
  await openRadar();
  expect(listVisible(...TITLES_BY_RISK)).toEqual(TITLES_BY_RISK);
});

test('the tab’s badge counts Critical and High', async () => {
  await openRadar();
  expect(getControl('Radar, 3 urgent', 'tab')).toBeOnTheScreen();
});

test('the level filter shows only that level', async () => {
  await openRadar();
  await chooseOption('High');
  expect(listVisible(...TITLES_BY_RISK)).toEqual(['Thesis chapter 2', 'Signed contract']);
});

test('a waiting item is filtered by its linked task’s project', async () => {
  await openRadar();
  await tap('Project');
  await chooseOption('Client');
  expect(listVisible(...TITLES_BY_RISK)).toEqual(['Product photos']);
});

test('a waiting item opens the Waiting Editor', async () => {
  await openRadar();
  await tap('Signed contract');
  expect(getField('Subject')).toHaveDisplayValue('Signed contract');
});

test('without risks it says so', async () => {
  await openRadar([]);
  expect(screen.getByText('No risks detected')).toBeOnTheScreen();
});

test('filters that hide everything are not reported as no risks', async () => {
  await openRadar([addTask('task', buildTaskValues({ dueDate: '2027-01-15' }))]);
  await chooseOption('Critical');
  expect(listVisible('No risks detected', 'Nothing matches these filters')).toEqual([
    'Nothing matches these filters',
  ]);
});

describe('with a shortfall and no risk', () => {
  const tasks = ['Essay', 'Slides', 'Exam'].map((title) =>
    addTask(title, buildTaskValues({ title, effortHours: 16 })),
  );

  test('the card replaces "No risks detected"', async () => {
    await openRadar(tasks);
    expect(listVisible('No risks detected', '8 h short by Fri, Jan 22')).toEqual([
      '8\u00A0h short by Fri, Jan 22',
    ]);
  });

  test('the card leads to the tasks involved', async () => {
    await openRadar(tasks);
    await tap('8 h short by Fri, Jan 22');
    expect(listVisible('Essay', 'Slides', 'Exam')).toEqual(['Essay', 'Exam', 'Slides']);
  });
});

test('a task without a usable day says so', async () => {
  await openRadar([addTask('task', buildTaskValues({ dueDate: '2027-01-11', dueTime: '10:00' }))]);
  expect(screen.getByText('No work day left before the due date')).toBeOnTheScreen();
});
