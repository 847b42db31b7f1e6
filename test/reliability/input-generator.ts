import { randomUUID } from 'node:crypto';
import { buildNewEntry } from '../support/entries.ts';

const STRING_CANDIDATES = [
  '2027-01-14',
  '2027-01-14T12:00:00Z',
  'ada@example.com',
  'Europe/London',
  '123456',
  'ABC234',
  'ExponentPushToken[token]',
  'some ordinary text',
];
const NUMBER_CANDIDATES = [1, 250];
const NESTING_DEPTH = 5000;

/** JSON texts, because JSON.stringify cannot produce some of them. */
export const INVALID_JSON_VALUES = {
  null: 'null',
  'a boolean': 'true',
  'an empty string': '""',
  'a blank string': '" "',
  NUL: '"a\\u0000b"',
  'an unpaired surrogate': '"a\\ud83db"',
  'a long string': JSON.stringify('9'.repeat(5000)),
  'an impossible date': '"2027-02-30"',
  'the first date': '"1970-01-01"',
  'the last date': '"2999-12-31"',
  'a negative number': '-1',
  'a fraction': '1.5',
  'a number above int4': '4294967296',
  'a number above float8': '1e999',
  'a long array': JSON.stringify(Array(501).fill({})),
  'an inherited key': '{"constructor":1,"toString":1}',
  'deep nesting': '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
};

/** Builds a value that has every field of a yup schema and, as far as its fields are concerned, is valid. */
export function buildValidValue(schema, id = randomUUID()) {
  if (schema.type === 'object') {
    return Object.fromEntries(
      Object.entries(schema.fields).map(([name, field]) => [name, buildValidValue(field, id)]),
    );
  }
  if (schema.type === 'array') return [buildValidValue(schema.innerType, id)];
  const candidates = [...schema.describe().oneOf, id, ...STRING_CANDIDATES, ...NUMBER_CANDIDATES, true];
  return candidates.find((candidate) => schema.isValidSync(candidate, { strict: true }));
}

/** One input per entry type, with every field. */
export function buildNewEntryInputs(newEntrySchemas) {
  return Object.entries(newEntrySchemas).map(([type, schema]) => ({
    ...buildValidValue(schema),
    ...buildNewEntry(type),
  }));
}

/** Returns, for each field of `value` at any depth, its path and a copy of `value` with `replacement` there. */
export function listReplacements(value, replacement) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) =>
    [{ path: [], input: replacement }, ...listReplacements(value[key], replacement)].map(
      ({ path, input }) => ({
        path: [key, ...path],
        input: Object.assign(structuredClone(value), { [key]: input }),
      }),
    ),
  );
}
