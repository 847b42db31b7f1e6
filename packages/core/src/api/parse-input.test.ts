import { expect, test } from 'vitest';
import { number, object } from 'yup';
import { parseInput } from './parse-input.ts';
import { createTextSchema, idSchema, instantSchema, localDateSchema } from './schemas.ts';

const schema = object({
  id: idSchema,
  count: number(),
  note: createTextSchema(10),
  occurredAt: instantSchema,
  localDate: localDateSchema,
});

test('removes unknown keys', () => {
  expect(parseInput(schema, { count: 1, userId: 'other' })).toEqual({ count: 1 });
});

test('rejects a numeric string without repeating the value', () => {
  expect(() => parseInput(schema, { count: '5' })).toThrow(/^count must be of type number$/);
});

test.each(['constructor', 'toString'])('rejects the inherited key %s', (key) => {
  expect(() => parseInput(schema, { [key]: 1 })).toThrow('Object.prototype key');
});

test('trims text', () => {
  expect(parseInput(schema, { note: ' soup 🍲\n' })).toEqual({ note: 'soup 🍲' });
});

test.each(['a\0b', 'a\uD83Db'])('rejects text that PostgreSQL cannot store: %j', (note) => {
  expect(() => parseInput(schema, { note })).toThrow('note must not contain NUL');
});

test.each(['2027-01-14T21:00:00-05:00', '2027-01-14 21:00-0500'])('converts %s to UTC', (occurredAt) => {
  expect(parseInput(schema, { occurredAt })).toEqual({
    occurredAt: '2027-01-15T02:00:00.000Z',
  });
});

test.each(['2027-13-01T10:00:00Z', '2027-02-30T10:00:00Z', '2027-01-14T10:00:00', '0001-01-01T00:00:00Z'])(
  'rejects the instant %s',
  (occurredAt) => {
    expect(() => parseInput(schema, { occurredAt })).toThrow('occurredAt must be an ISO 8601 instant');
  },
);

test.each(['2027-02-29', '2027-1-4', 'today'])('rejects the date %s', (localDate) => {
  expect(() => parseInput(schema, { localDate })).toThrow('localDate must be a YYYY-MM-DD date');
});

test('accepts an upper-case version 7 UUID', () => {
  expect(parseInput(schema, { id: '0194A1B2-C3D4-7E5F-8A6B-7C8D9E0F1A2B' })).toEqual({
    id: '0194a1b2-c3d4-7e5f-8a6b-7c8d9e0f1a2b',
  });
});
