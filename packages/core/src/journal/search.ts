import { object } from 'yup';
import { createNonBlankTextSchema, idSchema, instantSchema, localDateSchema } from '../api/schemas.ts';
import type { Entry } from './entry.ts';

export const MAX_SEARCH_TEXT_LENGTH = 100;

/** The position of the last entry of the previous page. */
export interface SearchCursor {
  beforeDate: string;
  beforeTime: string;
  beforeId: string;
}

export interface SearchPage {
  /** Newest first. */
  entries: Entry[];
  nextCursor: SearchCursor | null;
}

export const searchQuerySchema = object({
  text: createNonBlankTextSchema(MAX_SEARCH_TEXT_LENGTH).required(),
  beforeDate: localDateSchema,
  beforeTime: instantSchema,
  beforeId: idSchema,
}).test(
  'cursor',
  'beforeDate, beforeTime and beforeId must be given together',
  ({ beforeDate, beforeTime, beforeId }) =>
    [beforeTime, beforeId].every((field) => (field === undefined) === (beforeDate === undefined)),
);
