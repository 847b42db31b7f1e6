import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../dependencies.ts';
import { registerDeletionRoutes } from './deletion/routes.ts';
import { registerExportRoutes } from './export/routes.ts';
import { registerLegalRoutes } from './legal/routes.ts';

export function registerAccountRoutes(server: FastifyInstance, dependencies: ServerDependencies): void {
  registerDeletionRoutes(server, dependencies);
  registerExportRoutes(server, dependencies);
  registerLegalRoutes(server, dependencies.config.operator);
}
