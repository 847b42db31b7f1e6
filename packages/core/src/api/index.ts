export * from './build-request.ts';
export * from './endpoint.ts';
export * from './endpoints.ts';
export * from './errors.ts';
export * from './parse-input.ts';
export * from './schemas.ts';
