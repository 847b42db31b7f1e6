export * from './default-flags.ts';
export * from './flags.ts';
