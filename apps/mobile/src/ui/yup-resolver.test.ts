import { expect, test } from 'vitest';
import { object, string } from 'yup';
import { createYupResolver } from './yup-resolver.ts';

const schema = object({
  name: string().trim().min(2, 'Too short').matches(/^\D*$/, 'No digits'),
  email: string().required('Required'),
});

function resolveValues(values) {
  return createYupResolver(schema)(values, undefined, { fields: {}, shouldUseNativeValidation: false });
}

test('returns the cast values of a valid form', async () => {
  expect(await resolveValues({ name: ' Ada ', email: 'ada@example.com' })).toEqual({
    values: { name: 'Ada', email: 'ada@example.com' },
    errors: {},
  });
});

test('returns the first error of each invalid field', async () => {
  const { errors } = await resolveValues({ name: '1', email: '' });

  expect(errors).toMatchObject({ name: { message: 'Too short' }, email: { message: 'Required' } });
});
