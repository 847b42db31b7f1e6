import type { ServerDependencies } from '@food-journal/server/dependencies.ts';
import { ensureDemoAccount } from './accounts.ts';
import { fillDemoConversation } from './ai-coach.ts';
import { ensureDemoSubscription } from './billing.ts';
import { storeDemoChallenges } from './challenges.ts';
import { DEMO_CLIENT } from './coaching-clients.ts';
import { DEMO_COACH_EMAIL, fillDemoCoaching } from './coaching.ts';
import { storeDemoGlucose } from './glucose.ts';
import { generateJournal, storeJournal } from './journal.ts';
import { DEFAULT_DEMO_PHOTO_DIRECTORY, loadDemoPhotos } from './photos.ts';
import { connectDemoStrap, generateStrapWearerJournal } from './strap.ts';

export const DEMO_EMAILS = {
  journaler: 'journaler@example.com',
  base: 'base@example.com',
  client: DEMO_CLIENT.email,
  coach: DEMO_COACH_EMAIL,
};

/** Fills the demo accounts up to the current time, and keeps what a user added, edited or deleted. */
export async function fillDemo(
  dependencies: ServerDependencies,
  photoDirectory = DEFAULT_DEMO_PHOTO_DIRECTORY,
): Promise<void> {
  const photos = await loadDemoPhotos(photoDirectory);

  const journalerId = await ensureDemoAccount(dependencies, {
    email: DEMO_EMAILS.journaler,
    displayName: 'Alex K.',
    goals: ['energy', 'mindful_eating', 'home_cooking'],
  });
  await ensureDemoSubscription(dependencies, journalerId, 'coach');
  const journalerEntries = generateStrapWearerJournal(dependencies.clock);
  await storeJournal(dependencies, journalerId, journalerEntries, photos);
  await storeDemoGlucose(dependencies, journalerId, journalerEntries);
  await connectDemoStrap(dependencies, journalerId);
  await storeDemoChallenges(dependencies, journalerId);
  await fillDemoConversation(dependencies, journalerId, 3);

  const baseId = await ensureDemoAccount(dependencies, {
    email: DEMO_EMAILS.base,
    displayName: 'Robin T.',
    goals: ['sleep'],
  });
  await ensureDemoSubscription(dependencies, baseId, 'base');
  await storeJournal(dependencies, baseId, generateJournal(dependencies.clock, baseId, 12), photos);
  await fillDemoConversation(dependencies, baseId, 10);

  await fillDemoCoaching(dependencies, photos);
}
