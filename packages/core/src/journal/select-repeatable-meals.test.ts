import { buildNewEntry } from '@food-journal/test/support/entries.ts';
import { expect, test } from 'vitest';
import { buildEntry } from './entry-rules.ts';
import { selectRepeatableMeals } from './select-repeatable-meals.ts';

function buildMeal(localDate: string, itemNames: string[]) {
  const items = itemNames.map((name) => ({ name, portion: '' }));
  return buildEntry(buildNewEntry('meal', { occurredAt: `${localDate}T12:00:00.000Z`, items }));
}

test('keeps the newest of the meals whose items differ only in order and case', () => {
  const olderMeal = buildMeal('2027-01-12', ['Toast', 'Egg']);
  const newerMeal = buildMeal('2027-01-13', ['egg', 'toast']);

  expect(selectRepeatableMeals([olderMeal, newerMeal])).toEqual([newerMeal]);
});

test('omits a meal without items', () => {
  expect(selectRepeatableMeals([buildMeal('2027-01-13', [])])).toEqual([]);
});
