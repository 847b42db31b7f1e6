import { setTimeout } from 'node:timers/promises';
import type {
  MealRecognizer,
  RecognizedMeal,
} from '@food-journal/server/features/recognition/meal-recognizer.ts';

export const FAKE_RECOGNIZED_MEAL: RecognizedMeal = {
  items: [
    { name: 'Herbed salmon', portion: '1 fillet' },
    { name: 'Quinoa', portion: '1 cup' },
    { name: 'Broccoli', portion: '6 florets' },
  ],
  kcal: 520,
  proteinGrams: 38,
  carbsGrams: 44,
  fatGrams: 21,
};

/** Answers every photo with `FAKE_RECOGNIZED_MEAL` after `delayMs`. */
export function createFakeMealRecognizer(delayMs: number): MealRecognizer {
  return { recognizeMeal: () => setTimeout(delayMs, FAKE_RECOGNIZED_MEAL) };
}
