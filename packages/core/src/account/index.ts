export * from './endpoints.ts';
export * from './profile.ts';
