export * from './default-flags.ts';
export * from './endpoints.ts';
export * from './flags.ts';
