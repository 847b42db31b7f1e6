import { expect, test } from 'vitest';
import { convertVolumeFromMl, convertVolumeToMl } from './volume.ts';

test.each([
  [16.9, 500],
  [83.2, 2461],
])('stores %d fl oz as %d ml', (amount, expectedMl) => {
  expect(convertVolumeToMl(amount, 'fl_oz')).toBe(expectedMl);
});

test('shows every amount in fl oz as it was typed', () => {
  const amounts = Array.from({ length: 1690 }, (_, index) => (index + 1) / 10);

  const shownAmounts = amounts.map((amount) =>
    convertVolumeFromMl(convertVolumeToMl(amount, 'fl_oz'), 'fl_oz'),
  );

  expect(shownAmounts).toEqual(amounts);
});
