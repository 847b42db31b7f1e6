import { ValidationError } from 'yup';
import type { InputSchema } from './endpoint.ts';

/** Returns `input` normalised and without unknown keys, or throws yup's `ValidationError` for its first fault. */
export function parseInput<Input>(schema: InputSchema<Input>, input: unknown): Input {
  // Two steps, because strict mode rejects "5" for 5 but also disables stripUnknown and transforms.
  schema.validateSync(input, { strict: true });
  try {
    return schema.cast(input, { stripUnknown: true });
  } catch (error) {
    // yup resolves each input key on a plain object, so an inherited name yields a function, not a schema.
    if (error instanceof TypeError) {
      throw new ValidationError('input must not have an Object.prototype key such as "constructor"');
    }
    throw error;
  }
}
