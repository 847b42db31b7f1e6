import type { Schema } from 'yup';

/** Returns the value of a stored JSON text, or `null` when the text is absent, corrupt or fails `schema`. */
export function parseStoredJson<Value>(text: string | null, schema: Schema<Value>): Value | null {
  if (text === null) return null;
  try {
    return schema.validateSync(JSON.parse(text), { strict: true });
  } catch {
    return null;
  }
}
