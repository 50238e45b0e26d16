import { buildTaskValues, buildWaitingValues } from '@/test/records';

import {
  createCheckpointListFormSchema,
  createProjectFormSchema,
  createTaskFormSchema,
  nonWorkingRangeFormSchema,
  waitingFormSchema,
} from './forms';

function parseTask(overrides: object, savedEndDate: string | null = null) {
  return createTaskFormSchema(savedEndDate).safeParse({
    ...buildTaskValues(),
    effortHours: '2',
    bufferDays: '1',
    ...overrides,
  });
}

function getErrors(result: { error?: { issues: { message: string }[] } }) {
  return result.error?.issues.map(({ message }) => message) ?? [];
}

test.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  [' 40 ', 40],
  ['.5', 0.5],
  ['５００', 500],
])('effort %j is %d hours', (effortHours, expected) => {
  expect(parseTask({ effortHours }).data?.effortHours).toBe(expected);
});

test.each(['', '0', '0.3', '500.5', '-1', '1e2', '1,000', 'abc'])('effort %j is refused', (effortHours) => {
  expect(getErrors(parseTask({ effortHours }))).toEqual(['effortInvalid']);
});

test.each(['', '61', '1.5', '-1'])('buffer %j is refused', (bufferDays) => {
  expect(getErrors(parseTask({ bufferDays }))).toEqual(['bufferInvalid']);
});

test.each([
  ['a blank title', { title: ' \u3000' }, 'titleRequired'],
  ['a 121-character title', { title: 'a'.repeat(121) }, 'titleTooLong'],
  ['2,001 characters of notes', { notes: 'a'.repeat(2001) }, 'notesTooLong'],
  ['a due date after 2100', { dueDate: '2101-01-01' }, 'dateOutOfRange'],
  ['an end date before the due date', { frequency: 'weekly', endDate: '2027-01-21' }, 'endBeforeDue'],
])('%s is refused', (_name, overrides, expected) => {
  expect(getErrors(parseTask(overrides))).toEqual([expected]);
});

test('the last occurrence can be postponed past the saved end date', () => {
  expect(parseTask({ frequency: 'weekly', endDate: '2027-01-21' }, '2027-01-21').success).toBe(true);
});

test.each([
  ['emoji', '😀'.repeat(120), '😀'.repeat(120)],
  ['decomposed Hangul', '끝'.repeat(120).normalize('NFD'), '끝'.repeat(120)],
])('120 code points of %s are a valid title', (_name, title, expected) => {
  expect(parseTask({ title }).data?.title).toBe(expected);
});

test('a project name that differs only in case and spaces is taken', () => {
  const result = createProjectFormSchema(['Work']).safeParse({ name: ' wORK ', color: '#000000' });
  expect(getErrors(result)).toEqual(['projectNameTaken']);
});

test('a reply cannot be expected before it was sent', () => {
  expect(getErrors(waitingFormSchema.safeParse(buildWaitingValues({ expectedDate: '2027-01-03' })))).toEqual([
    'expectedBeforeSent',
  ]);
});

test.each([
  ['2027-01-17', ['checkpointOutOfRange']],
  ['2027-01-18', []],
  ['2027-01-22', []],
  ['2027-01-23', ['checkpointOutOfRange']],
])('a checkpoint on %s in the range 01-18 to 01-22 has the errors %j', (date, expected) => {
  const schema = createCheckpointListFormSchema('2027-01-18', '2027-01-22');
  expect(getErrors(schema.safeParse({ checkpoints: [{ date, label: '', targetPercent: '50' }] }))).toEqual(
    expected,
  );
});

test('days off longer than the limit are refused', () => {
  const result = nonWorkingRangeFormSchema.safeParse({
    startDate: '2027-01-01',
    endDate: '2028-01-02',
    label: '',
  });
  expect(getErrors(result)).toEqual(['rangeTooLong']);
});
