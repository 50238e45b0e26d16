import { buildTask, TIMESTAMP } from '@/test/records';

import { getStatusTransition } from './task';

const LATER = '2027-01-11T00:00:00.000Z';

test.each([
  ['not_started', 'start', { status: 'in_progress', startedAt: LATER }],
  ['not_started', 'complete', { status: 'done', completedAt: LATER }],
  ['in_progress', 'complete', { status: 'done', completedAt: LATER }],
  ['done', 'reopen', { status: 'in_progress', startedAt: LATER, completedAt: null }],
  ['not_started', 'archive', { status: 'archived' }],
  ['in_progress', 'archive', { status: 'archived' }],
  ['done', 'archive', { status: 'archived' }],
] as const)('a %s task accepts %s', (status, action, expected) => {
  expect(getStatusTransition(buildTask({ status }), action, LATER)).toEqual(expected);
});

test.each([
  ['in_progress', 'start'],
  ['done', 'start'],
  ['done', 'complete'],
  ['archived', 'start'],
  ['archived', 'complete'],
  ['archived', 'reopen'],
  ['archived', 'archive'],
  ['not_started', 'reopen'],
  ['in_progress', 'unarchive'],
] as const)('a %s task ignores %s', (status, action) => {
  expect(getStatusTransition(buildTask({ status }), action, LATER)).toBeNull();
});

test.each([
  ['done', { startedAt: TIMESTAMP, completedAt: TIMESTAMP }],
  ['in_progress', { startedAt: TIMESTAMP }],
  ['not_started', {}],
])('unarchive returns to %s', (status, timestamps) => {
  expect(getStatusTransition(buildTask({ status: 'archived', ...timestamps }), 'unarchive', LATER)).toEqual({
    status,
  });
});
