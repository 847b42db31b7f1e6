import { expect, test } from 'vitest';
import { getAllowancePeriod, getRemainingMessageCount } from './allowance.ts';

const ANCHOR = '2027-01-31T09:00:00Z';

test.each([
  ['2027-01-31T08:59:00Z', '2027-01-31T09:00:00Z', '2027-02-28T09:00:00Z'],
  ['2027-02-28T08:59:59Z', '2027-01-31T09:00:00Z', '2027-02-28T09:00:00Z'],
  ['2027-02-28T09:00:00Z', '2027-02-28T09:00:00Z', '2027-03-31T09:00:00Z'],
  ['2027-04-15T00:00:00Z', '2027-03-31T09:00:00Z', '2027-04-30T09:00:00Z'],
  ['2028-01-01T00:00:00Z', '2027-12-31T09:00:00Z', '2028-01-31T09:00:00Z'],
  ['2028-03-01T00:00:00Z', '2028-02-29T09:00:00Z', '2028-03-31T09:00:00Z'],
])('with an anchor on 31 January, the period at %s is %s to %s', (now, startsAt, endsAt) => {
  expect(getAllowancePeriod(ANCHOR, new Date(now))).toEqual({
    startsAt: new Date(startsAt),
    endsAt: new Date(endsAt),
  });
});

test('has no remaining messages when usedCount exceeds messageLimit', () => {
  expect(getRemainingMessageCount({ messageLimit: 10, usedCount: 25 })).toBe(0);
});
