import { randomUUID } from 'node:crypto';
import type { CoachModel, ModelReply } from '@food-journal/server/features/ai-coach/coach-model.ts';

export const MODEL_REPLY: ModelReply = {
  body: 'You enjoyed lunch.',
  citedReferences: [],
  nextStep: null,
  isMedicalTopic: false,
  isCrisis: false,
  tokenCount: 0,
};

export function createFixedCoachModel(fields: Partial<ModelReply> = {}): CoachModel {
  return { generateReply: async () => ({ ...MODEL_REPLY, ...fields }) };
}

/** A model whose calls stay pending until `finishCalls`. `firstCall` resolves when the first one starts. */
export function createBlockedCoachModel() {
  let resolveFirstCall = () => {};
  let finishCalls = () => {};
  const firstCall = new Promise<void>((resolve) => (resolveFirstCall = resolve));
  const reply = new Promise<ModelReply>((resolve) => (finishCalls = () => resolve(MODEL_REPLY)));
  return {
    firstCall,
    finishCalls,
    generateReply() {
      resolveFirstCall();
      return reply;
    },
  };
}

export function buildNewMessage(body = 'How was my week?') {
  return { id: randomUUID(), body };
}
