import { BASELINE_WINDOW_MINUTES, RESPONSE_WINDOW_MINUTES } from '@food-journal/core';

export const MEAL_WINDOW_RANGE_MINUTES = { min: -BASELINE_WINDOW_MINUTES, max: RESPONSE_WINDOW_MINUTES };
export const MEAL_WINDOW_TIME_LABELS = ['−1 h', 'Meal', '+1 h', '+2 h'];
