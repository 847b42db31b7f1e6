import type { FastifyInstance } from 'fastify';
import { sendPage } from '../../../http/html.ts';
import type { Operator } from './operator.ts';
import { buildPrivacyPage } from './privacy-page.ts';
import { buildTermsPage } from './terms-page.ts';

export function registerLegalRoutes(server: FastifyInstance, operator: Operator): void {
  server.get('/privacy', (_request, reply) => sendPage(reply, buildPrivacyPage(operator)));
  server.get('/terms', (_request, reply) => sendPage(reply, buildTermsPage(operator)));
}
