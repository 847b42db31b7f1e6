import { expect, test } from 'vitest';
import { findNearestPoint, splitLineSegments } from './line-segments.ts';

function createPoints(minuteValues: number[]) {
  return minuteValues.map((minutes) => ({ minutes, glucoseMgDl: 100 }));
}

test.each([
  ['returns no segment without points', [], []],
  ['continues across a gap of 20 minutes', [0, 20], [[0, 20]]],
  ['breaks at a gap of 21 minutes', [0, 5, 26], [[0, 5], [26]]],
  ['breaks where the clocks go back', [115, 60, 65], [[115], [60, 65]]],
])('splitLineSegments %s', (_description, minuteValues, expectedSegments) => {
  expect(splitLineSegments(createPoints(minuteValues))).toEqual(expectedSegments.map(createPoints));
});

test('findNearestPoint returns the closer of two neighbours', () => {
  expect(findNearestPoint(createPoints([0, 5, 10]), 6)?.minutes).toBe(5);
});

test('findNearestPoint returns null inside a gap', () => {
  expect(findNearestPoint(createPoints([0, 60]), 30)).toBeNull();
});
