export * from './account/index.ts';
export * from './api/index.ts';
export * from './auth/index.ts';
export * from './journal/index.ts';
export * from './recognition/index.ts';
export * from './time/index.ts';
export * from './units/index.ts';
