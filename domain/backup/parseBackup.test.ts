import { createEmptyDataset } from '../dataset';
import { serializeCsv } from './csv';
import { parseBackup } from './parseBackup';

const CREATED_AT = '2027-01-01T00:00:00Z';

/** A file with only the fields that every backup must have. */
function buildFile(): Record<string, any> {
  return {
    schemaVersion: 1,
    settings: {
      theme: 'dark',
      highContrast: false,
      textSize: 'm',
      language: 'ko',
      focusHoursPerDay: 4,
      countWeekends: false,
      reminderTime: '09:00',
    },
    projects: [{ id: 'p', name: '업무', color: '#3B82F6', createdAt: CREATED_AT }],
    tasks: [
      {
        id: 't',
        title: '보고서 [{"',
        notes: '\\',
        projectId: 'p',
        dueDate: '2027-01-22',
        dueTime: null,
        effortHours: 10,
        bufferDays: 1,
        status: 'not_started',
        startedAt: null,
        completedAt: null,
        createdAt: CREATED_AT,
        updatedAt: CREATED_AT,
      },
    ],
    checkpoints: [
      {
        id: 'c',
        taskId: 't',
        date: '2027-01-20',
        label: '',
        targetPercent: 50,
        actualPercent: null,
        reviewedAt: null,
      },
    ],
    waitingItems: [
      {
        id: 'w',
        subject: '계약서',
        waitingOn: '',
        sentDate: '2027-01-04',
        expectedDate: '2027-01-08',
        linkedTaskId: 't',
        notes: '',
        status: 'received',
        followUpCount: 0,
        receivedAt: '2027-01-09T09:00:00+09:00',
        createdAt: CREATED_AT,
      },
    ],
  };
}

const parseText = (text: string) => parseBackup(new TextEncoder().encode(text));

function parseChanged(change: (file: Record<string, any>) => unknown) {
  const file = buildFile();
  change(file);
  return parseText(JSON.stringify(file));
}

function reverseKeys(_key: string, value: unknown) {
  return value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

test('a file with only the required fields is valid', async () => {
  expect((await parseText(JSON.stringify(buildFile()))).tasks.get('t')).toMatchObject({
    progressPercent: 0,
    recurrenceId: null,
  });
});

test('a missing updatedAt becomes the latest other timestamp, in UTC', async () => {
  expect((await parseText(JSON.stringify(buildFile()))).waitingItems.get('w')?.updatedAt).toBe(
    '2027-01-09T00:00:00.000Z',
  );
});

test('empty arrays are valid', async () => {
  const backup = await parseChanged((file) =>
    Object.assign(file, { tasks: [], checkpoints: [], waitingItems: [] }),
  );
  expect(backup.tasks.size).toBe(0);
});

test.each([
  ['a byte-order mark', `\uFEFF${JSON.stringify(buildFile())}`],
  ['indentation and CRLF', JSON.stringify(buildFile(), null, '\t').replaceAll('\n', '\r\n')],
  ['reordered keys', JSON.stringify(buildFile(), reverseKeys)],
  ['unknown keys', JSON.stringify({ ...buildFile(), note: { from: ['editor'] } })],
  ['other timestamp spellings', JSON.stringify(buildFile()).replace('T09:00:00+09:00', ' 09:00:00+0900')],
  ['decomposed Hangul', JSON.stringify(buildFile()).normalize('NFD')],
  [
    'stale derived fields',
    JSON.stringify(buildFile()).replace('"dueTime"', '"startBy":"x","notificationId":7,"dueTime"'),
  ],
])('a file with %s gives the same data', async (_name, text) => {
  expect(await parseText(text)).toEqual(await parseText(JSON.stringify(buildFile())));
});

test.each([
  ['nothing', '', 'empty'],
  ['plain text', 'hello', 'notJson'],
  ['another app’s JSON', '[1, 2]', 'notBackup'],
  ['a million nested arrays', '['.repeat(1_000_000), 'tooDeep'],
])('a file that holds %s is refused', async (_name, text, type) => {
  await expect(parseText(text)).rejects.toMatchObject({ problem: { type } });
});

test.each([
  ['UTF-16', Buffer.from(`\uFEFF${JSON.stringify(buildFile())}`, 'utf16le'), 'notUtf8'],
  ['our own CSV', serializeCsv(createEmptyDataset('en'), 'waitingItems'), 'csv'],
  ['one byte over 100 MB', new Uint8Array(100 * 1024 * 1024 + 1), 'tooLarge'],
])('%s is refused by name', async (_name, bytes, type) => {
  await expect(parseBackup(bytes)).rejects.toMatchObject({ problem: { type } });
});

test.each<[string, (file: Record<string, any>) => unknown, object]>([
  ['a newer version', (file) => (file.schemaVersion = 2), { type: 'newerVersion' }],
  ['a missing array', (file) => delete file.checkpoints, { type: 'missingTable', table: 'checkpoints' }],
  ['too many records', (file) => (file.tasks = new Array(200_001).fill(0)), { type: 'tooManyRecords' }],
  [
    'a duplicate id',
    (file) => file.tasks.push(file.tasks[0]),
    { type: 'duplicateId', table: 'tasks', position: 2 },
  ],
  [
    'a duplicate name',
    (file) => file.projects.push({ ...file.projects[0], id: 'q' }),
    { type: 'duplicateName' },
  ],
  [
    'a dangling reference',
    (file) => (file.checkpoints[0].taskId = 'x'),
    { type: 'missingReference', field: 'taskId' },
  ],
  [
    'an impossible date',
    (file) => (file.tasks[0].dueDate = '2027-02-30'),
    { type: 'invalidField', field: 'dueDate' },
  ],
  [
    'an impossible time',
    (file) => (file.tasks[0].createdAt = '2027-01-01T25:00:00Z'),
    { type: 'invalidField', field: 'createdAt' },
  ],
  [
    'an effort out of range',
    (file) => (file.tasks[0].effortHours = 501),
    { type: 'invalidField', field: 'effortHours' },
  ],
  [
    'a record that is not an object',
    (file) => (file.tasks[0] = null),
    { type: 'invalidRecord', position: 1 },
  ],
  [
    'a setting out of range',
    (file) => (file.settings.focusHoursPerDay = 0),
    { type: 'invalidSettings', field: 'focusHoursPerDay' },
  ],
])('%s is refused with its cause', async (_name, change, problem) => {
  await expect(parseChanged(change)).rejects.toMatchObject({ problem });
});
