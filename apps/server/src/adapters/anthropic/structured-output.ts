import Anthropic, { APIError } from '@anthropic-ai/sdk';
import { parseInput, SECOND_MS } from '@food-journal/core';
import { ValidationError, type Schema } from 'yup';

const MODEL_TIMEOUT_MS = 30 * SECOND_MS;
/** Thinking tokens count towards this limit. */
const MAX_OUTPUT_TOKENS = 4096;

export interface AnthropicSettings {
  apiKey: string;
  /** Without the `/v1` segment. */
  baseUrl: string;
  model: string;
  /** The deadline of one operation, its retry included. Defaults to `MODEL_TIMEOUT_MS`. */
  timeoutMs?: number;
}

export interface StructuredRequest<Output> {
  system: Anthropic.TextBlockParam[];
  messages: Anthropic.MessageParam[];
  /** Constrains generation. The API does not support length or range keywords in it. */
  jsonSchema: Record<string, unknown>;
  /** Validates the generated JSON, including lengths and ranges. */
  outputSchema: Schema<Output>;
}

export interface StructuredResponse<Output> {
  output: Output;
  /** Input tokens, cached or not, plus output tokens. */
  tokenCount: number;
}

export interface StructuredOutputClient {
  generateOutput<Output>(request: StructuredRequest<Output>): Promise<StructuredResponse<Output>>;
}

/** Safe to log. It has no `cause`, because provider and parser errors can quote journal text. */
class ModelRequestError extends Error {
  override name = 'ModelRequestError';
}

export function createStructuredOutputClient(settings: AnthropicSettings): StructuredOutputClient {
  const { apiKey, baseUrl, model, timeoutMs = MODEL_TIMEOUT_MS } = settings;
  // The SDK reads each omitted option from an ANTHROPIC_* variable, and its debug log prints request bodies.
  const client = new Anthropic({
    apiKey,
    baseURL: baseUrl,
    authToken: null,
    webhookKey: null,
    logLevel: 'off',
    maxRetries: 1,
  });

  return {
    async generateOutput({ system, messages, jsonSchema, outputSchema }) {
      // The SDK's own timeout applies per attempt and ends when the response headers arrive.
      const signal = AbortSignal.timeout(timeoutMs);
      const message = await client.messages
        .create(
          {
            model,
            max_tokens: MAX_OUTPUT_TOKENS,
            system,
            messages,
            output_config: { effort: 'low', format: { type: 'json_schema', schema: jsonSchema } },
          },
          { signal },
        )
        .catch((error: unknown) => {
          throw new ModelRequestError(
            signal.aborted ? `model request exceeded timeoutMs=${timeoutMs}` : describeRequestFailure(error),
          );
        });
      return { output: parseOutput(message, outputSchema), tokenCount: countTokens(message.usage) };
    },
  };
}

function describeRequestFailure(error: unknown): string {
  if (error instanceof APIError && error.status !== undefined) {
    return `model request failed with status=${error.status} type=${error.type} requestId=${error.requestID}`;
  }
  return `model request failed with ${error instanceof Error ? error.constructor.name : typeof error}`;
}

function parseOutput<Output>(message: Anthropic.Message, outputSchema: Schema<Output>): Output {
  if (message.stop_reason !== 'end_turn') {
    throw new ModelRequestError(`model response has stop_reason=${message.stop_reason}`);
  }
  const text = message.content.filter((block) => block.type === 'text').at(-1)?.text ?? '';
  try {
    return parseInput<Output>(outputSchema, JSON.parse(text));
  } catch (error) {
    if (error instanceof SyntaxError) throw new ModelRequestError('model output is not valid JSON');
    if (error instanceof ValidationError) {
      throw new ModelRequestError(`model output violates the schema at path=${error.path}`);
    }
    throw error;
  }
}

function countTokens(usage: Anthropic.Usage): number {
  const cachedTokenCount = (usage.cache_creation_input_tokens ?? 0) + (usage.cache_read_input_tokens ?? 0);
  return usage.input_tokens + cachedTokenCount + usage.output_tokens;
}
