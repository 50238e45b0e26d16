import { KOREAN_HOLIDAYS } from '@/domain/holidays';
import { TODAY } from '@/test/records';

import { en } from './en';
import { formatHolidayNames } from './holidayNames';
import { ko } from './ko';
import { createLocale } from './locale';

function createRegionalLocale(language: 'en' | 'ko', regionCode: string, uses24HourClock = false) {
  return createLocale(language, { languageCode: language, regionCode, uses24HourClock }, TODAY);
}

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

test.each([
  ['ko', 'KR', '2027-01-15', '1월 15일 (금)'],
  ['en', 'US', '2027-01-15', 'Fri, Jan 15'],
  ['en', 'GB', '2027-01-15', 'Fri 15 Jan'],
  ['en', 'US', '2028-01-14', 'Fri, Jan 14, 2028'],
] as const)('%s in %s formats %s as %s', (language, region, date, expected) => {
  expect(createRegionalLocale(language, region).formatDate(date)).toBe(expected);
});

test('times follow the device’s 24-hour setting', () => {
  expect(createRegionalLocale('en', 'US', true).formatTime('18:30')).toBe('18:30');
});

test('Korean uses its one form at count 1', () => {
  expect(createRegionalLocale('ko', 'KR').t('task.dueIn', { count: 1 })).toBe('D-1');
});

test('a user’s title is not interpreted as a template', () => {
  const title = '$t(common.save) {{date}} <b>';
  expect(createRegionalLocale('en', 'US').t('task.deleteMessage', { title })).toBe(
    `“${title}” and its checkpoints will be deleted.`,
  );
});

test('each Korean message has the parameters of the English one', () => {
  const englishMessages = new Map(flattenMessages(en));
  const listParameters = (message: string) => String(message.match(/{{\w+/g)?.sort());
  expect(
    flattenMessages(ko).filter(
      ([key, message]) => listParameters(message) !== listParameters(englishMessages.get(key)!),
    ),
  ).toEqual([]);
});

test('every holiday from 2027 has its own English name', () => {
  const names = [...KOREAN_HOLIDAYS]
    .filter(([date]) => date >= '2027')
    .map(([, official]) => formatHolidayNames(official, 'en'));
  expect(names.filter((name) => /[가-힣]|Public holiday/.test(name))).toEqual([]);
});
