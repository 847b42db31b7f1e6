export * from './day-totals.ts';
export * from './endpoints.ts';
export * from './entry-rules.ts';
export * from './entry-schemas.ts';
export * from './entry.ts';
export * from './journal.ts';
export * from './photo.ts';
