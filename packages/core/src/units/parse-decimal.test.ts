import { expect, test } from 'vitest';
import { parseDecimal } from './parse-decimal.ts';

test.each([
  ['16,9', 'en-US', 16.9],
  ['16.9', 'de-DE', 16.9],
  [' 250 ', 'en-GB', 250],
  ['1,000', 'en-US', 1000],
  ['1.000', 'en-US', 1],
  ['1.000', 'de-DE', 1000],
  ['1,000', 'de-DE', 1],
  ['0,250', 'en-US', 0.25],
  ['1,234.5', 'de-DE', 1234.5],
  ['1.234,5', 'en-US', 1234.5],
  ['1\u202f000', 'fr-FR', 1000],
  ['1’000.5', 'de-CH', 1000.5],
  [',5', 'en-GB', 0.5],
  ['250.', 'en-GB', 250],
  ['-5', 'en-GB', -5],
  ['٢٥٠٫٥', 'ar-EG', 250.5],
])('parses %j in %s as %d', (text, locale, expected) => {
  expect(parseDecimal(text, locale)).toBe(expected);
});

test.each(['', ' ', '.', 'abc', '1,2,3', '1e3', '0x10', '2 5', 'Infinity'])('returns null for %j', (text) => {
  expect(parseDecimal(text, 'en-GB')).toBeNull();
});
