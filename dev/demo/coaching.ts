import { filterEntriesByType, HOUR_MS, type Clock, type Entry } from '@food-journal/core';
import type { ServerDependencies } from '@food-journal/server/dependencies.ts';
import { insertLink } from '@food-journal/server/features/human-coaching/links/queries.ts';
import {
  coachMessages,
  coachReactions,
  type NewLinkRow,
} from '@food-journal/server/features/human-coaching/tables.ts';
import { entries } from '@food-journal/server/features/journal/tables.ts';
import { eq } from 'drizzle-orm';
import { ensureDemoAccount } from './accounts.ts';
import { ensureDemoSubscription } from './billing.ts';
import { storeDemoChallenges } from './challenges.ts';
import { DEMO_CLIENT, OTHER_DEMO_CLIENTS, type DemoClient, type DemoMessage } from './coaching-clients.ts';
import { storeDemoGlucose } from './glucose.ts';
import { generateJournal, storeJournal } from './journal.ts';
import type { DemoPhotos } from './photos.ts';
import { deriveId } from './random.ts';

export const DEMO_COACH_EMAIL = 'coach@example.com';

const DEFAULT_DAY_COUNT = 8;
const LINK_AGE_HOURS = 60 * 24;

export async function fillDemoCoaching(dependencies: ServerDependencies, photos: DemoPhotos): Promise<void> {
  const coachId = await ensureDemoAccount(dependencies, {
    email: DEMO_COACH_EMAIL,
    displayName: 'Dana Whitfield',
    isCoach: true,
  });
  await ensureDemoSubscription(dependencies, coachId, 'seats_20');
  await Promise.all(
    [DEMO_CLIENT, ...OTHER_DEMO_CLIENTS].map((client) => fillClient(dependencies, coachId, client, photos)),
  );
}

function getPastInstant(clock: Clock, ageHours: number): string {
  return new Date(clock.getCurrentTime().getTime() - ageHours * HOUR_MS).toISOString();
}

async function fillClient(
  dependencies: ServerDependencies,
  coachId: string,
  client: DemoClient,
  photos: DemoPhotos,
): Promise<void> {
  const { clock, database } = dependencies;
  const { email, displayName, dayCount = DEFAULT_DAY_COUNT, inactiveHours = 0 } = client;
  const clientId = await ensureDemoAccount(dependencies, { email, displayName, goals: ['energy'] });
  const journal = generateJournal(clock, clientId, dayCount).filter(
    (entry) => entry.occurredAt <= getPastInstant(clock, inactiveHours),
  );
  await storeJournal(dependencies, clientId, journal, photos);
  if (client.hasGlucose) await storeDemoGlucose(dependencies, clientId, journal);
  if (client.hasChallenges) await storeDemoChallenges(dependencies, clientId);

  const link: NewLinkRow = {
    id: deriveId(`link:${email}`),
    coachId,
    clientId,
    status: 'active',
    inviteCode: 'DEMO34',
    inviteLabel: '',
    coversBilling: true,
    sharedFrom: null,
    reviewedAt: getPastInstant(clock, client.reviewAgeHours),
    createdAt: getPastInstant(clock, LINK_AGE_HOURS),
  };
  // On a later run the link exists, and its review state and thread belong to the user.
  if (!(await insertLink(dependencies, link))) return;

  // The entries were all stored just now, which would make every one new to the coach.
  await database.update(entries).set({ sharedAt: entries.occurredAt }).where(eq(entries.userId, clientId));
  for (const message of client.messages ?? []) await storeMessage(dependencies, link, journal, message);
}

async function storeMessage(
  { clock, database }: ServerDependencies,
  link: NewLinkRow,
  journal: Entry[],
  { sender, ageHours, body, isComment, isUnread }: DemoMessage,
): Promise<void> {
  const createdAt = getPastInstant(clock, ageHours);
  const entryId = isComment
    ? filterEntriesByType(journal, 'meal').findLast((meal) => meal.occurredAt < createdAt)?.id
    : undefined;
  await database.insert(coachMessages).values({
    id: deriveId(`message:${link.id}:${body}`),
    linkId: link.id,
    senderId: sender === 'coach' ? link.coachId : link.clientId,
    entryId,
    body,
    createdAt,
    readAt: isUnread ? null : createdAt,
  });
  if (entryId) await database.insert(coachReactions).values({ linkId: link.id, entryId });
}
