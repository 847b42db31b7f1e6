export * from './endpoints.ts';
export * from './line-segments.ts';
export * from './meal-response.ts';
export * from './select-readings.ts';
export * from './units.ts';
