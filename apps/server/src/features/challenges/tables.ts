import { CHALLENGE_MARKS, CHALLENGE_TEMPLATES, WATER_GOAL_RANGE_ML } from '@food-journal/core';
import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createRangeCheck } from '../../database/columns.ts';
import { createUserIdColumn } from '../auth/tables.ts';
import { createEntryIdColumn } from '../journal/tables.ts';

export const challengeTemplateEnum = pgEnum('challenge_template', CHALLENGE_TEMPLATES);
export const challengeMarkEnum = pgEnum('challenge_mark', CHALLENGE_MARKS);

export const challenges = pgTable(
  'challenges',
  {
    id: uuid().primaryKey(),
    userId: createUserIdColumn(),
    template: challengeTemplateEnum().notNull(),
    title: text().notNull(),
    waterGoalMl: integer(),
    startedOn: date().notNull(),
    endedOn: date(),
  },
  (table) => [
    index().on(table.userId, table.endedOn),
    uniqueIndex('challenges_active_template_index')
      .on(table.userId, table.template)
      .where(sql`${table.endedOn} is null`),
    check('challenge_date_order', sql`${table.endedOn} >= ${table.startedOn}`),
    check(
      'challenge_water_goal_template',
      sql`(${table.template} = 'water_goal') = (${table.waterGoalMl} is not null)`,
    ),
    createRangeCheck('challenge_water_goal_range', table.waterGoalMl, WATER_GOAL_RANGE_ML),
  ],
);

export const challengeMarks = pgTable(
  'challenge_marks',
  {
    entryId: createEntryIdColumn(),
    challengeId: uuid()
      .notNull()
      .references(() => challenges.id, { onDelete: 'cascade' }),
    mark: challengeMarkEnum().notNull(),
  },
  (table) => [primaryKey({ columns: [table.entryId, table.challengeId] }), index().on(table.challengeId)],
);
