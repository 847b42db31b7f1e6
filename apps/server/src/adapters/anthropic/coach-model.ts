import type Anthropic from '@anthropic-ai/sdk';
import { createTextSchema, MAX_TEXT_LENGTH } from '@food-journal/core';
import { array, boolean, object, string } from 'yup';
import type { CoachContext, CoachModel } from '../../features/ai-coach/coach-model.ts';
import { COACH_PROMPT } from './coach-prompt.ts';
import { createNullableJsonSchema, createObjectJsonSchema } from './json-schema.ts';
import { createStructuredOutputClient, type AnthropicSettings } from './structured-output.ts';

const jsonSchema = createObjectJsonSchema({
  isCrisis: { type: 'boolean' },
  isMedicalTopic: { type: 'boolean' },
  body: { type: 'string' },
  citedReferences: { type: 'array', items: { type: 'string' } },
  nextStep: createNullableJsonSchema({ type: 'string' }),
});

const outputSchema = object({
  isCrisis: boolean().required(),
  isMedicalTopic: boolean().required(),
  // The support reply replaces the body of a crisis, so a blank one must not fail the call.
  body: createTextSchema(MAX_TEXT_LENGTH)
    .defined()
    .when('isCrisis', { is: false, then: (schema) => schema.matches(/\S/) }),
  citedReferences: array(string().defined()).required(),
  nextStep: createTextSchema(MAX_TEXT_LENGTH).nullable().defined(),
});

export function createAnthropicCoachModel(settings: AnthropicSettings): CoachModel {
  const client = createStructuredOutputClient(settings);

  return {
    async generateReply(context) {
      const { output, tokenCount } = await client.generateOutput({
        system: [createCachedBlock(COACH_PROMPT)],
        messages: buildMessages(context),
        jsonSchema,
        outputSchema,
      });
      return { ...output, tokenCount };
    },
  };
}

/** Journal text goes into user turns, never into the system prompt. The API merges consecutive user turns. */
function buildMessages(context: CoachContext): Anthropic.MessageParam[] {
  return [
    {
      role: 'user',
      content: [createCachedBlock(context.weeklySummaries), createCachedBlock(context.recentJournal)],
    },
    ...context.conversation.flatMap(({ question, answer }): Anthropic.MessageParam[] => [
      { role: 'user', content: question },
      { role: 'assistant', content: answer },
    ]),
    {
      role: 'user',
      content: [
        { type: 'text', text: context.matchingMeals },
        { type: 'text', text: context.question },
      ],
    },
  ];
}

/** Marks the request up to the end of this block as a cacheable prefix. */
function createCachedBlock(text: string): Anthropic.TextBlockParam {
  return { type: 'text', text, cache_control: { type: 'ephemeral' } };
}
