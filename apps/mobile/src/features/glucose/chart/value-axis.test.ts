import { expect, test } from 'vitest';
import { createValueAxis } from './value-axis.ts';

test.each([
  [[95, 100], 'mg_dl', [80, 120]],
  [[95, 100], 'mmol_l', [4, 6]],
  [[40, 261], 'mg_dl', [100, 200]],
  [[20, 600], 'mg_dl', [200, 400, 600]],
  [[20, 600], 'mmol_l', [10, 20, 30]],
] as const)('labels the values %j in %s with %j', (valuesMgDl, unit, expectedTicks) => {
  expect(createValueAxis(valuesMgDl, unit).ticks.map((tick) => tick.value)).toEqual(expectedTicks);
});

test('contains every value with a margin', () => {
  expect(createValueAxis([40, 261], 'mg_dl').rangeMgDl).toEqual({ min: 32, max: 269 });
});
