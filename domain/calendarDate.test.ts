import { addDays, addMonths, countDays, getWeekStart } from './calendarDate';

test.each([
  ['2027-01-31', 1, '2027-02-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2100-02-28', 1, '2100-03-01'],
  ['2027-03-13', 2, '2027-03-15'],
  ['2027-09-04', 1, '2027-09-05'],
  ['2000-01-01', -10, '1999-12-22'],
])('addDays(%s, %i) is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test('addMonths clamps to the end of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('countDays counts whole days across a daylight saving change', () => {
  expect(countDays('2027-11-06', '2027-11-08')).toBe(2);
});

test('a week starts on Monday', () => {
  expect(getWeekStart('2027-01-17')).toBe('2027-01-11');
});
