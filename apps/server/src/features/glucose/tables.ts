import { GLUCOSE_RANGE_MG_DL } from '@food-journal/core';
import { date, pgTable, primaryKey, smallint, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { createRangeCheck, instant } from '../../database/columns.ts';
import { createUserIdColumn } from '../auth/tables.ts';

export const glucoseReadings = pgTable(
  'glucose_readings',
  {
    userId: createUserIdColumn(),
    measuredAt: instant().notNull(),
    localDate: date().notNull(),
    utcOffsetMinutes: smallint().notNull(),
    glucoseMgDl: smallint().notNull(),
    externalId: text().notNull(),
  },
  (table) => [
    // Two apps can write the same reading under different ids, so the instant is the key.
    primaryKey({ columns: [table.userId, table.measuredAt] }),
    uniqueIndex().on(table.userId, table.externalId),
    createRangeCheck('glucose_range', table.glucoseMgDl, GLUCOSE_RANGE_MG_DL),
  ],
);
