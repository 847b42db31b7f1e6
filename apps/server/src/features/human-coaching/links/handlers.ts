import type { CoachLink, EndpointInput } from '@food-journal/core';
import { ApiError } from '../../../http/api-error.ts';
import { enforceRateLimit } from '../../../http/rate-limit.ts';
import type { RequestContext } from '../../../http/request-context.ts';
import { isCoachAccount, requireLink } from '../access.ts';
import { INVITE_CODE_IP_LIMIT, INVITE_CODE_USER_LIMIT } from '../invites/rate-limits.ts';
import { findActiveLink, readClientLinks, revokeLink } from './queries.ts';
import { redeemInvite } from './redeem-invite.ts';

export async function createCoachLink(
  context: RequestContext,
  input: EndpointInput<'createCoachLink'>,
): Promise<CoachLink> {
  if (await isCoachAccount(context))
    throw new ApiError('coach_cannot_join', 'A coach account cannot redeem an invite');
  await enforceRateLimit(context, INVITE_CODE_USER_LIMIT, context.userId);
  await enforceRateLimit(context, INVITE_CODE_IP_LIMIT, context.clientIp);

  // A retry after a lost response finds the link that its code created.
  const existing = await findActiveLink(context, context.userId);
  const { link, coachName } =
    existing?.link.inviteCode === input.code ? existing : await redeemInvite(context, input);
  const { id, status, coversBilling, sharedFrom, createdAt } = link;
  return { id, coachName, status, coversBilling, sharedFrom, createdAt };
}

export async function listCoachLinks(context: RequestContext): Promise<{ links: CoachLink[] }> {
  return { links: await readClientLinks(context, context.userId) };
}

export async function endCoachLink(
  context: RequestContext,
  { linkId }: EndpointInput<'endCoachLink'>,
): Promise<void> {
  const link = await requireLink(context, linkId);
  await revokeLink(context, link.id);
}
