export * from './parse-decimal.ts';
export * from './volume.ts';
