import { object } from 'yup';
import { declareOutput, emptyInputSchema, type Endpoint } from '../api/endpoint.ts';
import { idSchema, localDateSchema } from '../api/schemas.ts';
import type { CalendarDay } from './calendar.ts';
import { entryChangesSchema, newEntrySchema } from './entry-schemas.ts';
import type { Entry, MealEntry } from './entry.ts';
import { journalQuerySchema, type Journal } from './journal.ts';
import { searchQuerySchema, type SearchPage } from './search.ts';

export const entryIdSchema = object({ id: idSchema.required() });

export const journalEndpoints = {
  createEntry: {
    method: 'POST',
    path: '/v1/entries',
    input: newEntrySchema,
    output: declareOutput<Entry>(),
  },
  getEntry: {
    method: 'GET',
    path: '/v1/entries/:id',
    input: entryIdSchema,
    output: declareOutput<Entry>(),
  },
  updateEntry: {
    method: 'PATCH',
    path: '/v1/entries/:id',
    input: entryIdSchema.concat(entryChangesSchema),
    output: declareOutput<Entry>(),
  },
  deleteEntry: {
    method: 'DELETE',
    path: '/v1/entries/:id',
    input: entryIdSchema,
    output: declareOutput(),
  },
  getJournal: {
    method: 'GET',
    path: '/v1/users/:userId/journal',
    input: journalQuerySchema,
    output: declareOutput<Journal>(),
  },
  searchEntries: {
    method: 'GET',
    path: '/v1/entries',
    input: searchQuerySchema,
    output: declareOutput<SearchPage>(),
  },
  getCalendarMonth: {
    method: 'GET',
    path: '/v1/calendar',
    input: object({ date: localDateSchema.required() }),
    output: declareOutput<{ days: CalendarDay[] }>(),
  },
  listRepeatableMeals: {
    method: 'GET',
    path: '/v1/repeatable-meals',
    input: emptyInputSchema,
    output: declareOutput<{ meals: MealEntry[] }>(),
  },
} satisfies Record<string, Endpoint>;
