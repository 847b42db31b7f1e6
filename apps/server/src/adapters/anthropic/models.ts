import type { RecognitionModelVersion } from '@food-journal/core';
import type { LlmSettings } from '../../config.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { createAnthropicCoachModel } from './coach-model.ts';
import { createAnthropicMealRecognizer } from './meal-recognizer.ts';

export function createAnthropicModels(
  settings: LlmSettings,
  recognitionModelVersion: RecognitionModelVersion,
): Pick<ServerDependencies, 'coachModel' | 'mealRecognizer'> {
  const connection = { apiKey: settings.LLM_API_KEY, baseUrl: settings.LLM_BASE_URL };
  const recognitionModels: Record<RecognitionModelVersion, string> = {
    stable: settings.LLM_RECOGNITION_MODEL,
    candidate: settings.LLM_CANDIDATE_RECOGNITION_MODEL,
  };
  return {
    coachModel: createAnthropicCoachModel({ ...connection, model: settings.LLM_COACH_MODEL }),
    mealRecognizer: createAnthropicMealRecognizer({
      ...connection,
      model: recognitionModels[recognitionModelVersion],
    }),
  };
}
