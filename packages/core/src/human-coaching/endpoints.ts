import { object } from 'yup';
import { declareOutput, emptyInputSchema, type Endpoint } from '../api/endpoint.ts';
import { idSchema, instantSchema } from '../api/schemas.ts';
import { journalQuerySchema } from '../journal/journal.ts';
import type { ClientReview, ClientSummary } from './client.ts';
import { inviteCodeInputSchema, newInviteSchema, type Invite, type InvitePreview } from './invite.ts';
import { linkIdSchema, newCoachLinkSchema, type CoachLink } from './link.ts';
import {
  newCoachMessageSchema,
  threadQuerySchema,
  type CoachFeedback,
  type CoachMessage,
  type ThreadPage,
} from './message.ts';
import { pushTokenSchema } from './push.ts';

const reactionSchema = linkIdSchema.shape({ entryId: idSchema.required() });

export const humanCoachingEndpoints = {
  createInvite: {
    method: 'POST',
    path: '/v1/invites',
    input: newInviteSchema,
    output: declareOutput<Invite>(),
  },
  listInvites: {
    method: 'GET',
    path: '/v1/invites',
    input: emptyInputSchema,
    output: declareOutput<{ invites: Invite[] }>(),
  },
  cancelInvite: {
    method: 'DELETE',
    path: '/v1/invites/:inviteId',
    input: object({ inviteId: idSchema.required() }),
    output: declareOutput(),
  },
  // POST keeps the code out of URLs, and so out of proxy logs.
  previewInvite: {
    method: 'POST',
    path: '/v1/invite-previews',
    input: inviteCodeInputSchema,
    output: declareOutput<InvitePreview>(),
    isPublic: true,
  },
  createCoachLink: {
    method: 'POST',
    path: '/v1/coach-links',
    input: newCoachLinkSchema,
    output: declareOutput<CoachLink>(),
  },
  listCoachLinks: {
    method: 'GET',
    path: '/v1/coach-links',
    input: emptyInputSchema,
    output: declareOutput<{ links: CoachLink[] }>(),
  },
  endCoachLink: {
    method: 'DELETE',
    path: '/v1/coach-links/:linkId',
    input: linkIdSchema,
    output: declareOutput(),
  },
  listClients: {
    method: 'GET',
    path: '/v1/clients',
    input: emptyInputSchema,
    output: declareOutput<{ clients: ClientSummary[] }>(),
  },
  getClientReview: {
    method: 'GET',
    path: '/v1/coach-links/:linkId/review',
    input: linkIdSchema,
    output: declareOutput<ClientReview>(),
  },
  markClientReviewed: {
    method: 'PUT',
    path: '/v1/coach-links/:linkId/review',
    input: linkIdSchema.shape({ snapshotAt: instantSchema.required() }),
    output: declareOutput(),
  },
  getThread: {
    method: 'GET',
    path: '/v1/coach-links/:linkId/messages',
    input: threadQuerySchema,
    output: declareOutput<ThreadPage>(),
  },
  createCoachMessage: {
    method: 'POST',
    path: '/v1/coach-links/:linkId/messages',
    input: newCoachMessageSchema,
    output: declareOutput<CoachMessage>(),
  },
  markThreadRead: {
    method: 'PUT',
    path: '/v1/coach-links/:linkId/read-state',
    input: linkIdSchema.shape({ lastMessageId: idSchema.required() }),
    output: declareOutput(),
  },
  getUnreadMessageCount: {
    method: 'GET',
    path: '/v1/unread-message-count',
    input: emptyInputSchema,
    output: declareOutput<{ unreadMessageCount: number }>(),
  },
  addReaction: {
    method: 'PUT',
    path: '/v1/coach-links/:linkId/reactions/:entryId',
    input: reactionSchema,
    output: declareOutput(),
  },
  removeReaction: {
    method: 'DELETE',
    path: '/v1/coach-links/:linkId/reactions/:entryId',
    input: reactionSchema,
    output: declareOutput(),
  },
  getCoachFeedback: {
    method: 'GET',
    path: '/v1/users/:userId/coach-feedback',
    input: journalQuerySchema,
    output: declareOutput<CoachFeedback>(),
  },
  registerPushToken: {
    method: 'PUT',
    path: '/v1/sessions/current/push-token',
    input: pushTokenSchema,
    output: declareOutput(),
  },
} satisfies Record<string, Endpoint>;
