import {
  ENTRY_SOURCES,
  ENTRY_TYPES,
  KCAL_RANGE,
  MEAL_LOCATIONS,
  MEAL_REASONS,
  MOVEMENT_RANGE_MINUTES,
  RATING_RANGE,
  RECOGNITION_STATUSES,
  WATER_RANGE_ML,
  type MealItem,
} from '@food-journal/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createRangeCheck, instant } from '../../database/columns.ts';
import { createUserIdColumn } from '../auth/tables.ts';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const entryTypeEnum = pgEnum('entry_type', ENTRY_TYPES);
export const entrySourceEnum = pgEnum('entry_source', ENTRY_SOURCES);
export const mealReasonEnum = pgEnum('meal_reason', MEAL_REASONS);
export const mealLocationEnum = pgEnum('meal_location', MEAL_LOCATIONS);
export const recognitionStatusEnum = pgEnum('recognition_status', RECOGNITION_STATUSES);

/** The columns that all entry types share. Each row has one row, with the same id, in its type's table. */
export const entries = pgTable(
  'entries',
  {
    id: uuid().primaryKey(),
    userId: createUserIdColumn(),
    type: entryTypeEnum().notNull(),
    occurredAt: instant().notNull(),
    utcOffsetMinutes: smallint().notNull(),
    localDate: date().notNull(),
    isPrivate: boolean().notNull(),
    source: entrySourceEnum().notNull(),
    externalId: text(),
    revision: integer().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    /** When the entry was created or last stopped being private; `null` while it is private. */
    sharedAt: instant(),
    searchVector: tsvector(),
  },
  (table) => [
    index('entries_timeline_index').on(table.userId, table.localDate, table.occurredAt, table.id),
    index('entries_meals_index')
      .on(table.userId, table.localDate, table.occurredAt, table.id)
      .where(sql`${table.type} = 'meal'`),
    index().on(table.userId, table.sharedAt),
    uniqueIndex()
      .on(table.userId, table.source, table.externalId)
      .where(sql`${table.externalId} is not null`),
    index()
      .using('gin', table.searchVector)
      .with({ fastupdate: false })
      .where(sql`${table.searchVector} is not null`),
  ],
);

/** A column that references an entry; its row is deleted with the entry. */
export function createEntryIdColumn() {
  return uuid()
    .notNull()
    .references(() => entries.id, { onDelete: 'cascade' });
}

export const mealEntries = pgTable(
  'meal_entries',
  {
    id: createEntryIdColumn().primaryKey(),
    items: jsonb().$type<MealItem[]>().notNull(),
    kcal: integer(),
    proteinGrams: doublePrecision(),
    carbsGrams: doublePrecision(),
    fatGrams: doublePrecision(),
    reason: mealReasonEnum(),
    tasteRating: smallint(),
    location: mealLocationEnum(),
    feelingAfter: text(),
    note: text(),
    photoId: text(),
    recognitionStatus: recognitionStatusEnum().notNull(),
    /** A meal that is still `pending` at this instant reads as `failed`, even when its worker crashed. */
    recognitionDeadlineAt: instant(),
    /** Whether the user has written `items` since the last "Recognise now"; a result then leaves them. */
    hasEditedItems: boolean().notNull().default(false),
  },
  (table) => [
    createRangeCheck('meal_kcal_range', table.kcal, KCAL_RANGE),
    createRangeCheck('meal_taste_rating_range', table.tasteRating, RATING_RANGE),
  ],
);

export const moodEntries = pgTable(
  'mood_entries',
  {
    id: createEntryIdColumn().primaryKey(),
    moodRating: smallint().notNull(),
    energyRating: smallint().notNull(),
    tags: jsonb().$type<string[]>().notNull(),
    note: text(),
  },
  (table) => [
    createRangeCheck('mood_rating_range', table.moodRating, RATING_RANGE),
    createRangeCheck('mood_energy_rating_range', table.energyRating, RATING_RANGE),
  ],
);

export const waterEntries = pgTable(
  'water_entries',
  { id: createEntryIdColumn().primaryKey(), volumeMl: integer().notNull() },
  (table) => [createRangeCheck('water_volume_range', table.volumeMl, WATER_RANGE_ML)],
);

export const movementEntries = pgTable(
  'movement_entries',
  { id: createEntryIdColumn().primaryKey(), durationMinutes: integer().notNull(), kind: text().notNull() },
  (table) => [createRangeCheck('movement_duration_range', table.durationMinutes, MOVEMENT_RANGE_MINUTES)],
);

export const sleepEntries = pgTable(
  'sleep_entries',
  {
    id: createEntryIdColumn().primaryKey(),
    endedAt: instant().notNull(),
    endUtcOffsetMinutes: smallint(),
    qualityRating: smallint(),
  },
  (table) => [createRangeCheck('sleep_quality_rating_range', table.qualityRating, RATING_RANGE)],
);

export const TABLES_BY_TYPE = {
  meal: mealEntries,
  mood: moodEntries,
  water: waterEntries,
  movement: movementEntries,
  sleep: sleepEntries,
};

/** Deleted entries, without content, so that neither a late retry nor an import restores one. */
export const entryTombstones = pgTable(
  'entry_tombstones',
  {
    userId: createUserIdColumn(),
    entryId: uuid().notNull(),
    source: entrySourceEnum().notNull(),
    externalId: text(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.entryId] }),
    index()
      .on(table.userId, table.source, table.externalId)
      .where(sql`${table.externalId} is not null`),
  ],
);
