import { object } from 'yup';
import { declareOutput, emptyInputSchema, type Endpoint } from '../api/endpoint.ts';
import { createFormatSchema, idSchema } from '../api/schemas.ts';
import type { Allowance } from './allowance.ts';
import {
  newAiCoachMessageSchema,
  replyReportSchema,
  type AiCoachMessagePage,
  type AiCoachReply,
} from './message.ts';

const idInputSchema = object({ id: idSchema.required() });
const cursorSchema = createFormatSchema('${path} must be the nextCursor of a page', (text) =>
  /^\d{1,15}$/.test(text),
);

export const aiCoachEndpoints = {
  getAllowance: {
    method: 'GET',
    path: '/v1/ai-coach-allowance',
    input: emptyInputSchema,
    output: declareOutput<Allowance>(),
  },
  listAiCoachMessages: {
    method: 'GET',
    path: '/v1/ai-coach-messages',
    input: object({ before: cursorSchema }),
    output: declareOutput<AiCoachMessagePage>(),
  },
  createAiCoachMessage: {
    method: 'POST',
    path: '/v1/ai-coach-messages',
    input: newAiCoachMessageSchema,
    output: declareOutput<AiCoachReply>(),
  },
  deleteFailedAiCoachMessage: {
    method: 'DELETE',
    path: '/v1/ai-coach-messages/:id',
    input: idInputSchema,
    output: declareOutput(),
  },
  reportAiCoachReply: {
    method: 'PUT',
    path: '/v1/ai-coach-replies/:id/report',
    input: replyReportSchema,
    output: declareOutput(),
  },
  dismissNextStep: {
    method: 'DELETE',
    path: '/v1/ai-coach-replies/:id/next-step',
    input: idInputSchema,
    output: declareOutput(),
  },
} satisfies Record<string, Endpoint>;
