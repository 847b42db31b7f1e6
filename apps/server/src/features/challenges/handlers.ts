import {
  buildChallenge,
  endChallenge,
  getLocalDate,
  type Challenge,
  type ChallengeList,
  type Clock,
  type EndpointInput,
  type LocalDate,
  type NewChallenge,
} from '@food-journal/core';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { getCurrentDate } from '../account/current-date.ts';
import { readProfile } from '../account/queries.ts';
import { requireJournalAccess } from '../journal/access.ts';
import { findChallenge, insertChallenge, saveChallengeEnd } from './queries.ts';
import { readChallenges } from './read-challenges.ts';

// The profile's time zone can be out of date after travel, so a date is compared with the latest one on Earth.
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

export async function listChallenges(
  context: RequestContext,
  input: EndpointInput<'listChallenges'>,
): Promise<ChallengeList> {
  const access = await requireJournalAccess(context, { viewerId: context.userId, ownerId: input.userId });
  const [challenges, { timeZone }] = await Promise.all([
    readChallenges(context.database, access),
    readProfile(context, access.ownerId),
  ]);
  return { challenges, currentDate: getCurrentDate(context.clock, timeZone) };
}

/**
 * Ignores the flag `challengeTemplates`: an offline phone can offer a disabled template, and refusing its queued
 * start would drop the marks of every meal logged since.
 */
export async function startChallenge(
  { database, clock, userId }: RequestContext,
  newChallenge: NewChallenge,
): Promise<Challenge> {
  rejectFutureDate(clock, 'startedOn', newChallenge.startedOn);

  await insertChallenge(database, userId, buildChallenge(newChallenge));
  const challenge = await findChallenge(database, userId, newChallenge.id);
  if (challenge === undefined) {
    throw new ApiError(
      'challenge_already_active',
      `A challenge of the template ${newChallenge.template} is already active`,
    );
  }
  return challenge;
}

export async function stopChallenge(
  { database, clock, userId }: RequestContext,
  { id, endedOn }: EndpointInput<'stopChallenge'>,
): Promise<Challenge> {
  const challenge = await findChallenge(database, userId, id);
  if (challenge === undefined) throw createNotFoundError('Challenge');
  rejectFutureDate(clock, 'endedOn', endedOn);

  const endedChallenge = endChallenge(challenge, endedOn);
  await saveChallengeEnd(database, endedChallenge);
  return endedChallenge;
}

function rejectFutureDate(clock: Clock, fieldName: string, localDate: LocalDate): void {
  const latestDate = getLocalDate(clock.getCurrentTime().toISOString(), MAX_UTC_OFFSET_MINUTES);
  if (localDate > latestDate) {
    throw new ApiError('invalid_input', `${fieldName} must not be after ${latestDate}`);
  }
}
