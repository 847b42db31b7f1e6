export * from './allowance.ts';
export * from './hidden-nutrition.ts';
export * from './message.ts';
export * from './nutrition-figures.ts';
export * from './safety/crisis.ts';
export * from './safety/medical.ts';
export * from './safety/prohibited-advice.ts';
export * from './safety/sensitive-topic.ts';
