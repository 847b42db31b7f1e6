export * from './endpoints.ts';
export * from './entitlement.ts';
export * from './products.ts';
export * from './seats.ts';
export * from './subscription.ts';
