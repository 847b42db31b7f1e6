import { deriveEntitlement, type Entitlement, type JournalerRecords } from '@food-journal/core';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../database/database.ts';
import { profiles } from '../account/tables.ts';
import { coachLinks } from '../human-coaching/tables.ts';
import { selectSeatRecords, selectSubscriptions } from './queries.ts';

const usesSeat = and(eq(coachLinks.status, 'active'), eq(coachLinks.coversBilling, true));

export async function getEntitlement(database: Database, userId: string, now: Date): Promise<Entitlement> {
  const [account] = await database
    .select({ isCoach: profiles.isCoach, coveringCoachId: coachLinks.coachId })
    .from(profiles)
    .leftJoin(coachLinks, and(eq(coachLinks.clientId, profiles.userId), usesSeat))
    .where(eq(profiles.userId, userId));

  if (account?.isCoach) {
    const seatRecords = await selectSeatRecords(database, userId);
    const usedSeatCount = await database.$count(coachLinks, and(eq(coachLinks.coachId, userId), usesSeat));
    return deriveEntitlement({ accountType: 'coach', ...seatRecords, usedSeatCount }, now);
  }

  const subscriptions = await selectSubscriptions(database, userId);
  const coveringLink = account?.coveringCoachId
    ? await findCoveringLink(database, account.coveringCoachId, userId)
    : null;
  return deriveEntitlement({ accountType: 'journaler', subscriptions, coveringLink }, now);
}

async function findCoveringLink(
  database: Database,
  coachId: string,
  clientId: string,
): Promise<JournalerRecords['coveringLink']> {
  const links = await database
    .select({ clientId: coachLinks.clientId })
    .from(coachLinks)
    .where(and(eq(coachLinks.coachId, coachId), usesSeat))
    .orderBy(coachLinks.createdAt, coachLinks.id);
  const linkIndex = links.findIndex((link) => link.clientId === clientId);
  return linkIndex === -1 ? null : { linkIndex, coach: await selectSeatRecords(database, coachId) };
}
