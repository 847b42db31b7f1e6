import { flagsSchema } from '@food-journal/core';
import { number, object, string, ValidationError, type InferType, type Schema } from 'yup';

const MIN_SECRET_KEY_LENGTH = 32;

const httpUrlSchema = string()
  .test('url', '${path} must be an http or https URL', (text) => !text || /^https?:\/\/\S+$/.test(text))
  .transform((text: string) => text.replace(/\/+$/, ''));

export const llmSettingsSchema = object({
  LLM_API_KEY: string().required(),
  LLM_BASE_URL: httpUrlSchema.default('https://api.anthropic.com'),
  LLM_COACH_MODEL: string().default('claude-sonnet-5-6'),
  LLM_RECOGNITION_MODEL: string().default('claude-sonnet-5-6'),
  LLM_CANDIDATE_RECOGNITION_MODEL: string().default('claude-haiku-5-5'),
});

const settingsSchema = llmSettingsSchema.shape({
  DATABASE_URL: string().required(),
  HOST: string().default('127.0.0.1'),
  PORT: number().integer().min(1).max(65_535).default(3000),
  PUBLIC_URL: httpUrlSchema.required(),
  TRUSTED_PROXIES: string(),
  SECRET_KEY: string().min(MIN_SECRET_KEY_LENGTH).required(),
  PHOTO_DIRECTORY: string().required(),
  SMTP_URL: string()
    .matches(/^smtps?:\/\/\S+$/, '${path} must be an smtp or smtps URL')
    .required(),
  SUPPORT_EMAIL: string().email().required(),
  OPERATOR_NAME: string().required(),
  MAX_AUTH_REQUESTS_PER_IP: number().integer().min(1).default(60),
  APPLE_APP_IDENTIFIER: string(),
  ANDROID_PACKAGE_NAME: string(),
  ANDROID_CERTIFICATE_SHA256: string(),
  FEATURE_FLAGS: flagsSchema.json(),
  EXPO_ACCESS_TOKEN: string(),
  WHOOP_CLIENT_ID: string(),
  WHOOP_CLIENT_SECRET: string().when('WHOOP_CLIENT_ID', ([clientId], schema) =>
    clientId ? schema.required() : schema,
  ),
  WHOOP_BASE_URL: httpUrlSchema.default('https://api.prod.whoop.com'),
  LOG_LEVEL: string().oneOf(['debug', 'info', 'warn', 'error']).default('info'),
});

export type LlmSettings = InferType<typeof llmSettingsSchema>;
export type Settings = InferType<typeof settingsSchema>;

export class SettingsError extends Error {}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  return parseSettings(settingsSchema, environment);
}

/** Throws a `SettingsError` that names each missing or invalid setting. */
export function parseSettings<Result>(
  schema: Schema<Result> & { fields: object },
  environment: NodeJS.ProcessEnv,
): Result {
  const presentVariables = Object.fromEntries(
    Object.entries(environment).filter(([name, value]) => name in schema.fields && value !== ''),
  );
  try {
    return schema.validateSync(presentVariables, { abortEarly: false });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const lines = error.errors.map((message) => `  ${message}`);
    throw new SettingsError(
      ['Missing or invalid settings (see docs/configuration.md):', ...lines].join('\n'),
    );
  }
}
