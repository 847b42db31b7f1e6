import { DEFAULT_FLAGS } from '@food-journal/core';
import { describe, expect, test } from 'vitest';
import { readSettings } from './config.ts';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/food_journal',
  LLM_API_KEY: 'test-key',
  OPERATOR_NAME: 'Example Ltd',
  PHOTO_DIRECTORY: 'photos',
  PUBLIC_URL: 'https://api.example.com',
  SECRET_KEY: 'x'.repeat(32),
  SMTP_URL: 'smtp://localhost',
  SUPPORT_EMAIL: 'support@example.com',
};

test('omits environment variables that are not settings', () => {
  expect(readSettings({ ...REQUIRED_SETTINGS, SHELL: 'bash' })).not.toHaveProperty('SHELL');
});

describe('FEATURE_FLAGS', () => {
  test('defaults to the bundled flags', () => {
    expect(readSettings(REQUIRED_SETTINGS).FEATURE_FLAGS).toEqual(DEFAULT_FLAGS);
  });

  test('overrides only the flag that it names', () => {
    const settings = readSettings({
      ...REQUIRED_SETTINGS,
      FEATURE_FLAGS: '{"recognitionModelVersion":"candidate"}',
    });

    expect(settings.FEATURE_FLAGS).toEqual({ ...DEFAULT_FLAGS, recognitionModelVersion: 'candidate' });
  });

  test.each([
    ['{"recognitionModel":"candidate"}', 'FEATURE_FLAGS has unknown flags: recognitionModel'],
    ['{"recognitionModelVersion":"next"}', 'FEATURE_FLAGS.recognitionModelVersion must be one of'],
    ['{"challengeTemplates":["more-veg"]}', 'FEATURE_FLAGS.challengeTemplates[0] must be one of'],
    ['candidate', 'FEATURE_FLAGS must be of type object'],
  ])('rejects %s', (json, expectedMessage) => {
    expect(() => readSettings({ ...REQUIRED_SETTINGS, FEATURE_FLAGS: json })).toThrow(expectedMessage);
  });
});
