import { number, setLocale, string } from 'yup';

// yup's default type error prints the rejected value, which can be journal text of any size.
setLocale({ mixed: { notType: '${path} must be of type ${type}' } });

export const MAX_TEXT_LENGTH = 4000;

const MIN_YEAR = 1970;
const MAX_YEAR = 2999;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const LOCAL_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const INSTANT_PATTERN =
  /^\d{4}-\d{2}-\d{2}[T ]([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):?[0-5]\d)$/;
// PostgreSQL rejects NUL and unpaired surrogates. With the u flag, the range skips valid pairs.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

function isLocalDate(text: string): boolean {
  const date = new Date(text);
  const year = date.getUTCFullYear();
  // The round trip rejects 30 February, which Date converts to a day in March.
  return (
    LOCAL_DATE_PATTERN.test(text) &&
    year >= MIN_YEAR &&
    year <= MAX_YEAR &&
    date.toISOString().startsWith(text)
  );
}

function isInstant(text: string): boolean {
  return INSTANT_PATTERN.test(text) && isLocalDate(text.slice(0, 10));
}

/** A string schema that requires `isValid` and casts a valid value with `normalize`. */
export function createFormatSchema(
  message: string,
  isValid: (text: string) => boolean,
  normalize: (text: string) => string = (text) => text,
) {
  return string()
    .test('format', message, (text) => typeof text !== 'string' || isValid(text))
    .transform((text: unknown) => (typeof text === 'string' && isValid(text) ? normalize(text) : text));
}

export const idSchema = createFormatSchema(
  '${path} must be a UUID',
  (text) => UUID_PATTERN.test(text),
  (text) => text.toLowerCase(),
);

export const localDateSchema = createFormatSchema(
  `\${path} must be a YYYY-MM-DD date from ${MIN_YEAR} to ${MAX_YEAR}`,
  isLocalDate,
);

export const instantSchema = createFormatSchema(
  `\${path} must be an ISO 8601 instant from ${MIN_YEAR} to ${MAX_YEAR}, such as 2027-01-14T12:30:00Z`,
  isInstant,
  (text) => new Date(text).toISOString(),
);

/** User-written text, cast without its surrounding whitespace. */
export function createTextSchema(maxLength: number) {
  return createFormatSchema(
    '${path} must not contain NUL or an unpaired surrogate',
    (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
    (text) => text.trim(),
  ).max(maxLength);
}

export function createNonBlankTextSchema(maxLength: number) {
  return createTextSchema(maxLength).matches(/\S/, '${path} must not be blank');
}

export interface NumberRange {
  min: number;
  max: number;
}

export function createIntegerSchema({ min, max }: NumberRange) {
  const message = `\${path} must be an integer from ${min} to ${max}`;
  return number().integer(message).min(min, message).max(max, message);
}

export const utcOffsetSchema = createIntegerSchema({ min: -12 * 60, max: 14 * 60 });
