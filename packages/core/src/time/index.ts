export * from './clock.ts';
export * from './duration.ts';
export * from './local-date.ts';
