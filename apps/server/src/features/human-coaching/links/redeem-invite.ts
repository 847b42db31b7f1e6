import { randomUUID } from 'node:crypto';
import type { EndpointInput, LocalDate, SharingScope } from '@food-journal/core';
import { eq } from 'drizzle-orm';
import { runInTransaction } from '../../../database/database.ts';
import { ApiError } from '../../../http/api-error.ts';
import type { RequestContext } from '../../../http/request-context.ts';
import { getCurrentDate } from '../../account/current-date.ts';
import { readProfile } from '../../account/queries.ts';
import { profiles } from '../../account/tables.ts';
import { createInviteNotFoundError, deleteInvite, requireOpenInvite } from '../invites/queries.ts';
import { requireFreeSeat } from '../seats.ts';
import type { NewLinkRow } from '../tables.ts';
import { insertLink } from './queries.ts';

/** Consumes the invite and links the user to its coach. A failure leaves the invite usable. */
export async function redeemInvite(
  requestContext: RequestContext,
  { code, sharingScope }: EndpointInput<'createCoachLink'>,
): Promise<{ link: NewLinkRow; coachName: string }> {
  const invite = await requireOpenInvite(requestContext, code);
  const sharedFrom = await getFirstSharedDate(requestContext, sharingScope);

  return runInTransaction(requestContext, async (context) => {
    await lockSeats(context, invite.coachId);
    if (!(await deleteInvite(context, invite))) throw createInviteNotFoundError();
    if (invite.coversBilling) await requireFreeSeat(context, invite.coachId);

    const createdAt = context.clock.getCurrentTime().toISOString();
    const link: NewLinkRow = {
      id: randomUUID(),
      coachId: invite.coachId,
      clientId: context.userId,
      status: 'active',
      inviteCode: code,
      inviteLabel: invite.label,
      coversBilling: invite.coversBilling,
      sharedFrom,
      reviewedAt: createdAt,
      createdAt,
    };
    if (!(await insertLink(context, link)))
      throw new ApiError('already_linked', 'The user already has an active link');
    return { link, coachName: invite.coachName };
  });
}

async function getFirstSharedDate(
  context: RequestContext,
  sharingScope: SharingScope,
): Promise<LocalDate | null> {
  if (sharingScope === 'all_history') return null;
  const { timeZone } = await readProfile(context, context.userId);
  return getCurrentDate(context.clock, timeZone);
}

/** Serialises the redemptions of one coach, so that two cannot both count the last seat as free. */
async function lockSeats({ database }: RequestContext, coachId: string): Promise<void> {
  await database
    .select({ userId: profiles.userId })
    .from(profiles)
    .where(eq(profiles.userId, coachId))
    .for('no key update');
}
