import { EMPTY_NUTRITION, MAX_MEAL_ITEM_COUNT, mealItemSchema, nutritionSchema } from '@food-journal/core';
import { array } from 'yup';
import type { MealRecognizer } from '../../features/recognition/meal-recognizer.ts';
import { createNullableJsonSchema, createObjectJsonSchema } from './json-schema.ts';
import { RECOGNITION_PROMPT } from './recognition-prompt.ts';
import { createStructuredOutputClient, type AnthropicSettings } from './structured-output.ts';

const nullableIntegerJsonSchema = createNullableJsonSchema({ type: 'integer' });

const jsonSchema = createObjectJsonSchema({
  items: {
    type: 'array',
    items: createObjectJsonSchema({ name: { type: 'string' }, portion: { type: 'string' } }),
  },
  kcal: nullableIntegerJsonSchema,
  proteinGrams: nullableIntegerJsonSchema,
  carbsGrams: nullableIntegerJsonSchema,
  fatGrams: nullableIntegerJsonSchema,
});

const outputSchema = nutritionSchema.shape({
  items: array(mealItemSchema.required()).max(MAX_MEAL_ITEM_COUNT).required(),
});

export function createAnthropicMealRecognizer(settings: AnthropicSettings): MealRecognizer {
  const client = createStructuredOutputClient(settings);

  return {
    async recognizeMeal(jpeg) {
      const source = { type: 'base64', media_type: 'image/jpeg', data: jpeg.toString('base64') } as const;
      const { output } = await client.generateOutput({
        system: [{ type: 'text', text: RECOGNITION_PROMPT }],
        messages: [
          {
            role: 'user',
            content: [
              { type: 'image', source },
              { type: 'text', text: 'Identify the food and drink in this photo.' },
            ],
          },
        ],
        jsonSchema,
        outputSchema,
      });
      // A photo without food has no nutrition, even when the model reports 0 kcal.
      return output.items.length === 0
        ? { ...EMPTY_NUTRITION, items: [] }
        : { ...EMPTY_NUTRITION, ...output };
    },
  };
}
