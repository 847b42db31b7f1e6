export * from './clients/handlers.ts';
export * from './feedback/handlers.ts';
export * from './invites/handlers.ts';
export * from './links/handlers.ts';
export * from './messages/handlers.ts';
export * from './push/handlers.ts';
