import type { MealItem, Nutrition } from '@food-journal/core';

export interface RecognizedMeal extends Nutrition {
  /** Empty when the photo shows no food or drink. */
  items: MealItem[];
}

export interface MealRecognizer {
  /** Rejects on every failure, a timeout included. The error contains no journal content. */
  recognizeMeal(jpeg: Buffer): Promise<RecognizedMeal>;
}
