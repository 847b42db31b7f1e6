import { array, boolean, lazy, mixed, number, object, string, type InferType, type ISchema } from 'yup';
import {
  createIntegerSchema,
  createNonBlankTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_TEXT_LENGTH,
  utcOffsetSchema,
} from '../api/schemas.ts';
import { challengeMarksSchema } from '../challenges/schemas.ts';
import { getMinutesBetween } from '../time/duration.ts';
import { ENTRY_TYPES, MEAL_LOCATIONS, MEAL_REASONS, type EntryType } from './entry.ts';

export const RATING_RANGE = { min: 1, max: 5 };
export const WATER_RANGE_ML = { min: 1, max: 5000 };
export const MOVEMENT_RANGE_MINUTES = { min: 1, max: 600 };
export const KCAL_RANGE = { min: 0, max: 20_000 };
export const MACRO_RANGE_GRAMS = { min: 0, max: 5000 };
export const MAX_SLEEP_MINUTES = 16 * 60;
export const MAX_MEAL_ITEM_COUNT = 50;
const MAX_MOOD_TAG_COUNT = 20;
/** The limit of an item name, portion, feeling, tag and movement kind. */
export const MAX_LABEL_LENGTH = 200;

const ratingSchema = createIntegerSchema(RATING_RANGE);
const macroSchema = number().min(MACRO_RANGE_GRAMS.min).max(MACRO_RANGE_GRAMS.max).nullable();
const noteSchema = createTextSchema(MAX_TEXT_LENGTH).nullable();

export const mealItemSchema = object({
  name: createNonBlankTextSchema(MAX_LABEL_LENGTH).required(),
  portion: createTextSchema(MAX_LABEL_LENGTH).default(''),
});

export const nutritionSchema = object({
  kcal: createIntegerSchema(KCAL_RANGE).nullable(),
  proteinGrams: macroSchema,
  carbsGrams: macroSchema,
  fatGrams: macroSchema,
});

const commonFieldsSchema = object({
  occurredAt: instantSchema.required(),
  utcOffsetMinutes: utcOffsetSchema.required(),
  isPrivate: boolean(),
});

export const mealFieldsSchema = nutritionSchema.shape({
  items: array(mealItemSchema.required()).max(MAX_MEAL_ITEM_COUNT),
  reason: string().oneOf(MEAL_REASONS).nullable(),
  tasteRating: ratingSchema.nullable(),
  location: string().oneOf(MEAL_LOCATIONS).nullable(),
  feelingAfter: createTextSchema(MAX_LABEL_LENGTH).nullable(),
  note: noteSchema,
  challengeMarks: challengeMarksSchema,
});

export const moodFieldsSchema = object({
  moodRating: ratingSchema.required(),
  energyRating: ratingSchema,
  tags: array(createNonBlankTextSchema(MAX_LABEL_LENGTH).required()).max(MAX_MOOD_TAG_COUNT),
  note: noteSchema,
});

export const waterFieldsSchema = object({
  volumeMl: createIntegerSchema(WATER_RANGE_ML).required(),
});

export const movementFieldsSchema = object({
  durationMinutes: createIntegerSchema(MOVEMENT_RANGE_MINUTES).required(),
  kind: createNonBlankTextSchema(MAX_LABEL_LENGTH),
});

const sleepFieldsSchema = object({
  endedAt: instantSchema.required(),
  endUtcOffsetMinutes: utcOffsetSchema.nullable(),
  qualityRating: ratingSchema.nullable(),
});

function createEntrySchema<Type extends EntryType>(type: Type) {
  return commonFieldsSchema.shape({ id: idSchema.required(), type: string<Type>().oneOf([type]).required() });
}

export const newEntrySchemas = {
  meal: createEntrySchema('meal')
    .concat(mealFieldsSchema)
    // photoSourceEntryId is a meal of the same user, whose photo the server copies to the new meal.
    .shape({ photoSourceEntryId: idSchema }),
  mood: createEntrySchema('mood').concat(moodFieldsSchema),
  water: createEntrySchema('water').concat(waterFieldsSchema),
  movement: createEntrySchema('movement').concat(movementFieldsSchema),
  sleep: createEntrySchema('sleep')
    .concat(sleepFieldsSchema)
    .test(
      'sleep-duration',
      `endedAt must be after occurredAt, by at most ${MAX_SLEEP_MINUTES} minutes`,
      ({ occurredAt, endedAt }) => !hasInvalidSleepDuration(occurredAt, endedAt),
    ),
};

// yup runs an object's test before its fields, so a malformed instant is left to the field's message.
function hasInvalidSleepDuration(occurredAt: unknown, endedAt: unknown): boolean {
  if (typeof occurredAt !== 'string' || typeof endedAt !== 'string') return false;
  const durationMinutes = getMinutesBetween(occurredAt, endedAt);
  return durationMinutes <= 0 || durationMinutes > MAX_SLEEP_MINUTES;
}

export type NewEntry = InferType<(typeof newEntrySchemas)[EntryType]>;

const unknownTypeSchema = mixed<NewEntry>()
  .required()
  .test('type', `type must be one of ${ENTRY_TYPES.join(', ')}`, () => false);

export const newEntrySchema = lazy((input: { type?: unknown } | null | undefined): ISchema<NewEntry> => {
  const type = ENTRY_TYPES.find((entryType) => entryType === input?.type);
  return type === undefined ? unknownTypeSchema : newEntrySchemas[type];
});

/** Any subset of the editable fields. `applyEntryChanges` ignores those of another entry type. */
export const entryChangesSchema = commonFieldsSchema
  .concat(mealFieldsSchema)
  .concat(moodFieldsSchema)
  .concat(waterFieldsSchema)
  .concat(movementFieldsSchema)
  .concat(sleepFieldsSchema)
  .partial();

export type EntryChanges = InferType<typeof entryChangesSchema>;
