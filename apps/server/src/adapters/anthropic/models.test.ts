import { respondWithOutput, startAnthropicMock } from '@food-journal/test/mocks/anthropic.ts';
import { expect, onTestFinished, test } from 'vitest';
import { llmSettingsSchema, parseSettings } from '../../config.ts';
import { createAnthropicModels } from './models.ts';

test.each([
  ['stable', 'claude-sonnet-5-6'],
  ['candidate', 'claude-haiku-5-5'],
] as const)('the recognition model version %s uses %s by default', async (version, expectedModel) => {
  const mock = await startAnthropicMock();
  onTestFinished(mock.close);
  mock.setResponders(respondWithOutput({ items: [] }));
  const settings = parseSettings(llmSettingsSchema, {
    LLM_API_KEY: mock.settings.apiKey,
    LLM_BASE_URL: mock.settings.baseUrl,
  });

  await createAnthropicModels(settings, version).mealRecognizer.recognizeMeal(Buffer.from([0xff, 0xd8]));

  expect(mock.requests).toMatchObject([{ model: expectedModel }]);
});
