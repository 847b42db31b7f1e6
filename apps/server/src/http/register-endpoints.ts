import {
  endpoints,
  hasRequestBody,
  parseInput,
  type Endpoint,
  type EndpointName,
  type Endpoints,
} from '@food-journal/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ServerDependencies } from '../dependencies.ts';
import { ApiError } from './api-error.ts';
import { authenticateRequest, createPublicContext } from './authentication.ts';
import type { Handlers, PublicRequestContext } from './request-context.ts';

type ErasedHandler = (context: PublicRequestContext, input: object) => Promise<unknown>;

/** Registers a route for each row of the endpoint table: authenticate, validate, call the handler. */
export function registerEndpoints(
  server: FastifyInstance,
  dependencies: ServerDependencies,
  handlers: Handlers<Endpoints>,
): void {
  for (const name of Object.keys(endpoints) as EndpointName[]) {
    const endpoint: Endpoint = endpoints[name];
    // Handlers<Endpoints> has paired each handler with its endpoint; a loop cannot keep that pairing.
    const handler = handlers[name] as ErasedHandler;

    server.route({
      method: endpoint.method,
      url: endpoint.path,
      handler: async (request, reply) => {
        const context = endpoint.isPublic
          ? createPublicContext(dependencies, request)
          : await authenticateRequest(dependencies, request);
        const output = await handler(context, parseInput(endpoint.input, collectInput(endpoint, request)));
        return output === undefined ? reply.status(204).send() : output;
      },
    });
  }
}

function collectInput(endpoint: Endpoint, request: FastifyRequest): object {
  const fields = hasRequestBody(endpoint) ? request.body : request.query;
  if (fields !== undefined && (typeof fields !== 'object' || fields === null || Array.isArray(fields))) {
    throw new ApiError('invalid_input', 'body must be a JSON object');
  }
  return Object.assign({}, fields, request.params);
}
