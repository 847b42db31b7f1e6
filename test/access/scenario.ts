import { randomUUID } from 'node:crypto';
import { insertAnsweredMessage } from '../support/server/ai-coach.ts';
import { linkClient, sendMessage } from '../support/server/coaching.ts';

export const VIEWER_NAMES = [
  'anonymous',
  'owner',
  'otherUser',
  'linkedCoach',
  'otherCoach',
  'revokedCoach',
] as const;
/** Occurs in each of the owner's records that no one else may read. */
export const UNSHARED_TEXT = 'unshared';

export type ViewerName = (typeof VIEWER_NAMES)[number];
export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** Creates every kind of viewer, and a record of each kind that a route can name. */
export async function createScenario(server) {
  const { receiptVerifiers } = server.dependencies;
  receiptVerifiers.google_play = receiptVerifiers.app_store;
  const owner = await server.createUser({ email: `${UNSHARED_TEXT}-${randomUUID()}@example.com` });
  const viewers = {
    anonymous: server.createClient(),
    owner,
    otherUser: await server.createUser(),
    linkedCoach: await server.createUser({ isCoach: true }),
    otherCoach: await server.createUser({ isCoach: true }),
    revokedCoach: await server.createUser({ isCoach: true }),
  };

  const revokedLink = await linkClient(viewers.revokedCoach, owner);
  await owner.callEndpoint('endCoachLink', { linkId: revokedLink.id });
  await linkClient(viewers.otherCoach, viewers.otherUser, { coversBilling: false });
  // Without covered billing the owner keeps the AI coach, so that its routes have a record to protect.
  const link = await linkClient(viewers.linkedCoach, owner, { coversBilling: false });
  await owner.createEntry('mood', { isPrivate: true, note: UNSHARED_TEXT });

  return {
    viewers,
    ownerId: owner.id,
    linkId: link.id,
    revokedLinkId: revokedLink.id,
    meal: await owner.createPhotoMeal(),
    challenge: await owner.callEndpoint('startChallenge', {
      id: randomUUID(),
      template: 'home_cooking',
      title: 'Challenge',
      startedOn: '2027-01-11',
    }),
    aiMessage: await insertAnsweredMessage(server.dependencies, { userId: owner.id, body: UNSHARED_TEXT }),
    message: await sendMessage(owner, link.id),
    invite: await viewers.linkedCoach.callEndpoint('createInvite'),
  };
}
