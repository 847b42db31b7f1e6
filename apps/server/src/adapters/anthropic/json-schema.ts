type JsonSchema = Record<string, unknown>;

/** Structured output requires `additionalProperties: false` on every object. All properties are required. */
export function createObjectJsonSchema(properties: Record<string, JsonSchema>): JsonSchema {
  return { type: 'object', properties, required: Object.keys(properties), additionalProperties: false };
}

/** Structured output rejects the `nullable` keyword. */
export function createNullableJsonSchema(schema: JsonSchema): JsonSchema {
  return { anyOf: [schema, { type: 'null' }] };
}
