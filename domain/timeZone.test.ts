import { toInstant, toLocalDateTime } from './timeZone';

test.each([
  ['Asia/Seoul', { date: '2027-01-12', time: '00:00' }],
  ['America/New_York', { date: '2027-01-11', time: '10:00' }],
  ['Asia/Kathmandu', { date: '2027-01-11', time: '20:45' }],
])('reads an instant in %s', (timeZone, expected) => {
  expect(toLocalDateTime(Date.parse('2027-01-11T15:00:00Z'), timeZone)).toEqual(expected);
});

test.each([
  ['an ordinary time', '2027-01-11', '09:00', '2027-01-11T14:00:00.000Z'],
  ['a time after the clocks go forward', '2027-03-14', '09:00', '2027-03-14T13:00:00.000Z'],
  ['a skipped time', '2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
  ['a repeated time', '2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
])('resolves %s in New York', (_name, date, time, expected) => {
  expect(new Date(toInstant({ date, time }, 'America/New_York')).toISOString()).toBe(expected);
});
