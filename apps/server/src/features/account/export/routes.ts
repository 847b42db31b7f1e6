import { EXPORT_PATHS } from '@food-journal/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { authenticateRequest } from '../../../http/authentication.ts';
import { createJsonStream, createZipStream } from './export-streams.ts';

const DOWNLOADS = [
  { format: 'json', contentType: 'application/json; charset=utf-8', createStream: createJsonStream },
  { format: 'zip', contentType: 'application/zip', createStream: createZipStream },
] as const;

export function registerExportRoutes(server: FastifyInstance, dependencies: ServerDependencies): void {
  for (const { format, contentType, createStream } of DOWNLOADS) {
    server.get(EXPORT_PATHS[format], { exposeHeadRoute: false }, async (request, reply) => {
      const { userId } = await authenticateRequest(dependencies, request);
      return reply
        .type(contentType)
        .header('content-disposition', `attachment; filename="food-journal.${format}"`)
        .send(createStream(dependencies, userId));
    });
  }
}
