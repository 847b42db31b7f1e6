import { EMPTY_NUTRITION } from '../journal/entry-rules.ts';
import type { AiCoachMessage, AiCoachReply } from './message.ts';
import { removeNutritionFigures } from './nutrition-figures.ts';

export const HIDDEN_NUTRITION_REPLY =
  'This answer was about calories or macros, which you have hidden. You can show them in Settings.';

/**
 * Applied when replies are read, not when they are stored, so that it covers those from before the setting
 * changed. `messages` must be consecutive and newest first, because a reply can continue an earlier topic.
 */
export function hideConversationNutrition(messages: readonly AiCoachMessage[]): AiCoachMessage[] {
  const questions = messages.map(({ body }) => body);
  return messages.map((message, index) => ({
    ...message,
    reply: message.reply && hideReplyNutrition(message.reply, questions.slice(index)),
  }));
}

function hideReplyNutrition(reply: AiCoachReply, questions: string[]): AiCoachReply {
  // The helpline numbers of the support reply are unlabelled figures.
  if (reply.kind === 'support') return reply;
  return {
    ...reply,
    body: removeNutritionFigures(reply.body, questions) || HIDDEN_NUTRITION_REPLY,
    nextStep: removeNutritionFigures(reply.nextStep ?? '', questions) || null,
    citedEntries: reply.citedEntries.map((entry) =>
      entry.type === 'meal' ? { ...entry, ...EMPTY_NUTRITION } : entry,
    ),
  };
}
