import { expect, test } from 'vitest';
import { convertGlucoseToMgDl, formatGlucose, getDefaultGlucoseUnit } from './units.ts';

test('stores 6.111 mmol/L as 110 mg/dL', () => {
  expect(convertGlucoseToMgDl(6.111, 'mmol_l')).toBe(110);
});

test.each([
  [110, 'mmol_l', 'en-GB', '6.1 mmol/L'],
  [90, 'mmol_l', 'en-GB', '5.0 mmol/L'],
  [110, 'mmol_l', 'nl-NL', '6,1 mmol/L'],
  [92.5, 'mg_dl', 'en-US', '93 mg/dL'],
] as const)('formats %d mg/dL in %s and %s as %s', (glucoseMgDl, unit, locale, expectedText) => {
  expect(formatGlucose(glucoseMgDl, unit, locale)).toBe(expectedText);
});

test.each([
  ['GB', 'mmol_l'],
  ['US', 'mg_dl'],
  [null, 'mg_dl'],
])('defaults the region %s to %s', (regionCode, expectedUnit) => {
  expect(getDefaultGlucoseUnit(regionCode)).toBe(expectedUnit);
});
