import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, Resolver } from 'react-hook-form';
import { ValidationError, type AnyObjectSchema, type InferType } from 'yup';

/**
 * Validates a react-hook-form form with `schema`. It replaces `@hookform/resolvers/yup`, which Metro resolves
 * to its CommonJS build and which then adds a second copy of react-hook-form to the bundle.
 */
export function createYupResolver<Schema extends AnyObjectSchema>(
  schema: Schema,
): Resolver<InferType<Schema>> {
  return async (values, _context, options) => {
    try {
      return {
        values: (await schema.validate(values, { abortEarly: false })) as InferType<Schema>,
        errors: {},
      };
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      return { values: {}, errors: toNestErrors(getFirstErrorByPath(error), options) };
    }
  };
}

function getFirstErrorByPath({ inner }: ValidationError): Record<string, FieldError> {
  const errorsByPath: Record<string, FieldError> = {};
  for (const { path = '', type = '', message } of inner) errorsByPath[path] ??= { type, message };
  return errorsByPath;
}
