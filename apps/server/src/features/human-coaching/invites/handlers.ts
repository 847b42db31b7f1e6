import {
  MAX_OPEN_INVITE_COUNT,
  type EndpointInput,
  type Invite,
  type InvitePreview,
  type NewInvite,
} from '@food-journal/core';
import { runInTransaction } from '../../../database/database.ts';
import { ApiError, createNotFoundError } from '../../../http/api-error.ts';
import { enforceRateLimit } from '../../../http/rate-limit.ts';
import type { PublicRequestContext, RequestContext } from '../../../http/request-context.ts';
import { startSeatTrial } from '../../billing/queries.ts';
import { requireCoachAccount } from '../access.ts';
import { requireFreeSeat } from '../seats.ts';
import { deleteInvite, insertInvite, readOpenInvites, requireOpenInvite } from './queries.ts';
import { INVITE_CODE_IP_LIMIT } from './rate-limits.ts';

export async function createInvite(requestContext: RequestContext, newInvite: NewInvite): Promise<Invite> {
  await requireCoachAccount(requestContext);

  return runInTransaction(requestContext, async (context) => {
    const { database, clock, userId } = context;
    if ((await readOpenInvites(context, userId)).length >= MAX_OPEN_INVITE_COUNT) {
      throw new ApiError(
        'invite_limit_reached',
        `A coach can have at most ${MAX_OPEN_INVITE_COUNT} open invites`,
      );
    }
    const invite = await insertInvite(context, userId, newInvite);
    // An invite reserves no seat, so redeeming it checks again.
    if (invite.coversBilling) await requireFreeSeat(context, userId);
    await startSeatTrial(database, userId, clock.getCurrentTime());
    return invite;
  });
}

export async function listInvites(context: RequestContext): Promise<{ invites: Invite[] }> {
  await requireCoachAccount(context);
  return { invites: await readOpenInvites(context, context.userId) };
}

export async function cancelInvite(
  context: RequestContext,
  { inviteId }: EndpointInput<'cancelInvite'>,
): Promise<void> {
  const isDeleted = await deleteInvite(context, { id: inviteId, coachId: context.userId });
  if (!isDeleted) throw createNotFoundError('Invite');
}

export async function previewInvite(
  context: PublicRequestContext,
  { code }: EndpointInput<'previewInvite'>,
): Promise<InvitePreview> {
  await enforceRateLimit(context, INVITE_CODE_IP_LIMIT, context.clientIp);
  const { coachName, coversBilling } = await requireOpenInvite(context, code);
  return { code, coachName, coversBilling };
}
