import type { MealEntry } from '@food-journal/core';
import { extractSearchTerms } from '../../journal/search/search-terms.ts';

const MAX_TERM_COUNT = 5;
const MAX_MEAL_COUNT = 10;
const MIN_TERM_LENGTH = 3;
const STOP_WORDS = new Set(
  `about after again all and any are ate been before better but can could day days did does eat eaten eating
  feel feeling feels felt food for from get had has have how just last like long make many meal meals month
  months more most much not often out really should some than that the then there this time times too usually
  very was week weeks were what when where which why will with would you your`.split(/\s+/),
);

export interface MealMatches {
  /** For each word of the question that occurs in a meal, the number of such meals. The rarest first. */
  termCounts: { term: string; mealCount: number }[];
  /** The best matches that satisfy `canList`. */
  meals: MealEntry[];
}

/** Matches the words of `question` against items, feelings and notes. `meals` must be newest first. */
export function findMatchingMeals(
  question: string,
  meals: MealEntry[],
  canList: (meal: MealEntry) => boolean,
): MealMatches {
  const indexedMeals = meals.map((meal) => ({ meal, stems: getMealStems(meal) }));
  const termCounts = extractSearchTerms(question)
    .filter((term) => term.length >= MIN_TERM_LENGTH && !STOP_WORDS.has(term))
    .map((term) => {
      const stem = getStem(term);
      return { term, mealCount: indexedMeals.filter(({ stems }) => stems.has(stem)).length };
    })
    .filter(({ mealCount }) => mealCount > 0)
    .toSorted((first, second) => first.mealCount - second.mealCount)
    .slice(0, MAX_TERM_COUNT);

  // A rare word says more about the question than a frequent one, so it has a higher weight.
  function computeScore(stems: Set<string>): number {
    return termCounts.reduce(
      (score, { term, mealCount }) => score + (stems.has(getStem(term)) ? 1 / mealCount : 0),
      0,
    );
  }

  const bestMatches = indexedMeals
    .map(({ meal, stems }) => ({ meal, score: computeScore(stems) }))
    .filter(({ meal, score }) => score > 0 && canList(meal))
    .toSorted((first, second) => second.score - first.score)
    .slice(0, MAX_MEAL_COUNT);
  return { termCounts, meals: bestMatches.map(({ meal }) => meal) };
}

function getMealStems(meal: MealEntry): Set<string> {
  const text = [...meal.items.map((item) => item.name), meal.feelingAfter, meal.note].join(' ');
  return new Set(extractSearchTerms(text).map(getStem));
}

/** Gives an English singular and its plural the same stem: "curry" and "curries", "tomato" and "tomatoes". */
function getStem(term: string): string {
  return term.replace(/(?:ies|ie|y)$/, 'i').replace(/(?:es|e|(?<!s)s)$/, '');
}
