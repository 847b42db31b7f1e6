import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '@food-journal/core';

/** Links `client` to `coach` through a new invite, and returns the link. */
export async function linkClient(coach, client, { sharingScope = 'all_history', ...newInvite } = {}) {
  const { code } = await coach.callEndpoint('createInvite', newInvite);
  return client.callEndpoint('createCoachLink', { code, sharingScope });
}

/** Creates a coach and a linked client. Takes the options of `linkClient`. */
export async function createLinkedUsers(server, options = {}) {
  const coach = await server.createUser({ isCoach: true, displayName: 'Dana' });
  const client = await server.createUser({ displayName: 'Maya' });
  const link = await linkClient(coach, client, options);
  // Only an entry that is shared after the link's creation is new to the coach.
  server.clock.advanceTime(SECOND_MS);
  return { coach, client, linkId: link.id };
}

export function buildNewMessage(linkId, fields = {}) {
  return { id: randomUUID(), linkId, body: 'Hello', ...fields };
}

/** Sends a message, or with `fields.entryId` a comment. */
export function sendMessage(sender, linkId, fields) {
  return sender.callEndpoint('createCoachMessage', buildNewMessage(linkId, fields));
}

export async function listClients(coach) {
  return (await coach.callEndpoint('listClients')).clients;
}
