import { randomUUID } from 'node:crypto';
import type { ServerDependencies } from '@food-journal/server/dependencies.ts';
import { requireAllowanceTerms } from '@food-journal/server/features/ai-coach/access.ts';
import { readAllowance } from '@food-journal/server/features/ai-coach/allowance.ts';
import { answerMessage } from '@food-journal/server/features/ai-coach/answer-message.ts';
import { aiCoachAllowances } from '@food-journal/server/features/ai-coach/tables.ts';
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

export function createFailingCoachModel(): CoachModel {
  return { generateReply: () => Promise.reject(new Error('model request failed with status=529')) };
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

/** Stores a message with a reply that has the fields of `reply`, without replacing the server's model. */
export function insertAnsweredMessage(
  dependencies: ServerDependencies,
  { userId, body, reply }: { userId: string; body?: string; reply?: Partial<ModelReply> },
) {
  return answerMessage(
    { ...dependencies, coachModel: createFixedCoachModel(reply) },
    userId,
    buildNewMessage(body),
  );
}

/** Sets the count of the current allowance period, which must have no reply yet. */
export async function insertUsedCount(
  dependencies: ServerDependencies,
  { userId, usedCount }: { userId: string; usedCount: number },
): Promise<void> {
  const terms = await requireAllowanceTerms(dependencies, userId);
  const { periodStartsAt } = await readAllowance(dependencies, userId, terms);
  await dependencies.database.insert(aiCoachAllowances).values({ userId, periodStartsAt, usedCount });
}
