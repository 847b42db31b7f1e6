export * from './daily-summary.ts';
export * from './descriptive-card.ts';
export * from './endpoints.ts';
export * from './median-curve.ts';
export * from './pattern.ts';
export * from './period-summary.ts';
export * from './statistics.ts';
