import { expect, test } from 'vitest';
import { buildEntry } from './entry-rules.ts';
import { isNap } from './nap.ts';

test.each([
  ['30 minutes in the afternoon', '14T14:00', '14T14:30', true],
  ['3 hours from 09:00', '14T09:00', '14T12:00', true],
  ['the daytime sleep after a night shift', '14T09:00', '14T16:00', false],
  ['a short night', '14T03:00', '14T05:30', false],
  ['the first part of an interrupted night', '13T23:00', '14T00:05', false],
])('isNap of %s (%s to %s) is %s', (_description, start, end, expected) => {
  const sleep = buildEntry({
    id: 'sleep',
    type: 'sleep',
    occurredAt: `2027-01-${start}:00+10:00`,
    endedAt: `2027-01-${end}:00+10:00`,
    utcOffsetMinutes: 10 * 60,
  });

  expect(isNap(sleep)).toBe(expected);
});
