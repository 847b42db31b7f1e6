import { expect, test } from 'vitest';
import { computeMedianCurve } from './median-curve.ts';

function findValueAt(minutes: number, curves: Parameters<typeof computeMedianCurve>[0]) {
  return computeMedianCurve(curves).find((point) => point.minutes === minutes)?.glucoseMgDl;
}

test('takes the middle value, so that one spike does not move the curve', () => {
  const curves = [100, 110, 250].map((glucoseMgDl) => [{ minutes: 62, glucoseMgDl }]);

  expect(findValueAt(60, curves)).toBe(110);
});

test('leaves a gap where most meals have no reading', () => {
  const curves = [0, 0, 120].map((minutes) => [{ minutes, glucoseMgDl: 100 }]);

  expect(findValueAt(120, curves)).toBeUndefined();
});

test('is empty without curves', () => {
  expect(computeMedianCurve([])).toEqual([]);
});
