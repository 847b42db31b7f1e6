import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

interface LoggedError {
  type: string;
  message?: string;
  code?: unknown;
  constraint?: string;
  stack?: string;
  cause?: LoggedError;
}

/** Creates a logger that omits query parameters, rows and URLs, which hold journal text and secrets. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  const serializers = {
    err: serializeError,
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
  };
  return pino({ level, serializers }, destination);
}

export function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  if (error instanceof DrizzleQueryError) return serializeError(error.cause);
  if (error instanceof pg.DatabaseError)
    return { type: 'DatabaseError', code: error.code, constraint: error.constraint };
  return {
    type: error.constructor.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}
