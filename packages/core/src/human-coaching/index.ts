export * from './client.ts';
export * from './endpoints.ts';
export * from './invite.ts';
export * from './link.ts';
export * from './message.ts';
export * from './push.ts';
