import { randomUUID } from 'node:crypto';
import { allowsAiProcessing } from '@food-journal/core';
import { createFakeCoachModel } from '@food-journal/fakes/server/coach-model.ts';
import type { ServerDependencies } from '@food-journal/server/dependencies.ts';
import { readProfile } from '@food-journal/server/features/account/queries.ts';
import { readAllowance } from '@food-journal/server/features/ai-coach/allowance.ts';
import { answerMessage } from '@food-journal/server/features/ai-coach/answer-message.ts';
import { getEntitlement } from '@food-journal/server/features/billing/get-entitlement.ts';

const QUESTIONS = [
  'How have I been sleeping?',
  'Which lunches leave me with the most energy?',
  'How has my mood been this week?',
  'Am I recovering well after my runs?',
  'Why am I tired on Mondays?',
  'Do I eat differently when I’m stressed?',
  'Does a late dinner change my night?',
  'What goes with my best nights of sleep?',
  'When is my mood at its best?',
  'Why do I run out of energy in the afternoon?',
];

/** Sends questions until `usedCount` messages (at most 10) are used in the current allowance period. */
export async function fillDemoConversation(
  dependencies: ServerDependencies,
  userId: string,
  usedCount: number,
): Promise<void> {
  const { allowanceTerms } = await getEntitlement(
    dependencies.database,
    userId,
    dependencies.clock.getCurrentTime(),
  );
  // A user of the demo can turn Smart Features off, or become a coach's client.
  if (allowanceTerms === null || !allowsAiProcessing(await readProfile(dependencies, userId))) return;

  const allowance = await readAllowance(dependencies, userId, allowanceTerms);
  // The demo never calls a live model, even when the dev server has one.
  const demoDependencies = { ...dependencies, coachModel: createFakeCoachModel(0) };
  for (const body of QUESTIONS.slice(-usedCount).slice(allowance.usedCount)) {
    await answerMessage(demoDependencies, userId, { id: randomUUID(), body });
  }
}
