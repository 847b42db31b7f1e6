import { object, string, type InferType } from 'yup';
import { createNonBlankTextSchema, idSchema, MAX_TEXT_LENGTH } from '../api/schemas.ts';
import type { Entry } from '../journal/entry.ts';
import { linkIdSchema, type CoachLinkStatus } from './link.ts';

export const THREAD_PAGE_SIZE = 40;

/** A message between a coach and a client. With an `entryId`, it is the coach's comment on that entry. */
export interface CoachMessage {
  id: string;
  linkId: string;
  senderId: string;
  body: string;
  entryId: string | null;
  createdAt: string;
  readAt: string | null;
}

export interface ThreadPage {
  /** The other participant. `userId` is `null` once that account is erased. */
  peer: { userId: string | null; name: string };
  linkStatus: CoachLinkStatus;
  /** Newest first. */
  messages: CoachMessage[];
  /** The entries that `messages` comment on. */
  entries: Entry[];
  /** The `cursor` of the next older page; `null` on the oldest page. */
  nextCursor: string | null;
}

export interface EntryComment extends CoachMessage {
  entryId: string;
  coachName: string;
}

export interface EntryReaction {
  entryId: string;
  coachName: string;
}

/** The comments (oldest first) and reactions on the entries of a date range. */
export interface CoachFeedback {
  comments: EntryComment[];
  reactions: EntryReaction[];
}

/** Returns the comments or reactions that are on one of `entries`. */
export function filterByEntries<Feedback extends { entryId: string | null }>(
  feedback: readonly Feedback[],
  entries: readonly Pick<Entry, 'id'>[],
): Feedback[] {
  return feedback.filter(({ entryId }) => entries.some(({ id }) => id === entryId));
}

export const threadQuerySchema = linkIdSchema.shape({
  cursor: string().matches(/^\d{1,15}$/, '${path} must be the nextCursor of a previous page'),
});

export const coachMessageBodySchema = object({ body: createNonBlankTextSchema(MAX_TEXT_LENGTH).required() });

export const newCoachMessageSchema = linkIdSchema
  .concat(coachMessageBodySchema)
  .shape({ id: idSchema.required(), entryId: idSchema });

export type NewCoachMessage = InferType<typeof newCoachMessageSchema>;
