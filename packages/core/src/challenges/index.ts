export * from './challenge-days.ts';
export * from './challenge.ts';
export * from './endpoints.ts';
export * from './schemas.ts';
export * from './streak.ts';
