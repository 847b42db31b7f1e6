import type { Profile, ProfileChanges } from '@food-journal/core';
import { runInTransaction } from '../../database/database.ts';
import { claimIdempotencyKey } from '../../http/idempotency.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { closeAccount } from './deletion/close-account.ts';
import { readProfile, writeProfileChanges } from './queries.ts';

export function getProfile(context: RequestContext): Promise<Profile> {
  return readProfile(context, context.userId);
}

export function updateProfile(requestContext: RequestContext, changes: ProfileChanges): Promise<Profile> {
  return runInTransaction(requestContext, async (context) => {
    if (await claimIdempotencyKey(context)) await writeProfileChanges(context, context.userId, changes);
    return readProfile(context, context.userId);
  });
}

export function deleteAccount(context: RequestContext): Promise<void> {
  return closeAccount(context, context.userId);
}
