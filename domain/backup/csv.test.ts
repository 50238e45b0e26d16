import Papa from 'papaparse';

import { buildCheckpoint, buildTask, buildWaitingItem, TIMESTAMP } from '@/test/records';

import { indexById } from '../collections';
import { createEmptyDataset } from '../dataset';
import { CSV_TABLE_NAMES, serializeCsv, type CsvTableName } from './csv';

function buildTables(taskOverrides = {}) {
  return {
    ...createEmptyDataset('en'),
    projects: indexById([
      { id: 'work', name: '업무', color: '#000000', createdAt: TIMESTAMP, updatedAt: TIMESTAMP },
    ]),
    tasks: indexById([buildTask({ projectId: 'work', ...taskOverrides })]),
    checkpoints: indexById([buildCheckpoint()]),
    waitingItems: indexById([buildWaitingItem({ linkedTaskId: 'task' })]),
  };
}

function readRows(table: CsvTableName, taskOverrides = {}) {
  const text = new TextDecoder().decode(serializeCsv(buildTables(taskOverrides), table));
  return Papa.parse(text, { header: true, skipEmptyLines: true, newline: '\r\n' }).data;
}

test('field report 11: commas, quotes and line breaks stay in one record', () => {
  const cells = { title: '견적, "최종"', notes: '첫 줄\n둘째 줄' };
  expect(readRows('tasks', cells)).toMatchObject([cells]);
});

test.each(CSV_TABLE_NAMES)('%s starts with a byte-order mark', (table) => {
  expect([...serializeCsv(buildTables(), table).slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('every row ends with CRLF', () => {
  expect(new TextDecoder().decode(serializeCsv(buildTables(), 'tasks'))).toMatch(
    /^[^\r\n]+\r\n[^\r\n]+\r\n$/,
  );
});

test('an empty table has only its header row', () => {
  expect(new TextDecoder().decode(serializeCsv(createEmptyDataset('en'), 'checkpoints'))).toBe(
    'id,taskId,taskTitle,date,label,targetPercent,actualPercent,reviewedAt,updatedAt\r\n',
  );
});

test.each([
  ['tasks', { projectId: 'work', projectName: '업무' }],
  ['checkpoints', { taskId: 'task', taskTitle: 'Report' }],
  ['waitingItems', { linkedTaskId: 'task', linkedTaskTitle: 'Report' }],
] as const)('%s carries names beside ids', (table, expected) => {
  expect(readRows(table)).toMatchObject([expected]);
});

test.each(['=1+1', '+1', '-1', '@name', '\tcell', '\rcell', '=SUM(A1)\nsecond line'])(
  'the note %j stays text',
  (notes) => {
    expect(readRows('tasks', { notes })).toMatchObject([{ notes: `'${notes}` }]);
  },
);
