import { DAY_MS, MAX_OPEN_INVITE_COUNT } from '@food-journal/core';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { expect, test } from 'vitest';
import { coachInvites } from '../tables.ts';
import { deleteExpiredInvitesJob } from './jobs.ts';
import { insertInvite } from './queries.ts';
import { INVITE_CODE_IP_LIMIT } from './rate-limits.ts';

const server = setUpTestServer();

async function createCoachWithInvite(newInvite = {}) {
  const coach = await server.createUser({ isCoach: true, displayName: 'Dana' });
  return { coach, invite: await coach.callEndpoint('createInvite', newInvite) };
}

function previewInvite(code: string) {
  return server.createClient().sendRequest('previewInvite', { code });
}

test('creates a 6-character invite that covers billing and lasts 7 days', async () => {
  const { invite } = await createCoachWithInvite({ label: ' Maya ' });

  expect(invite).toMatchObject({
    code: expect.stringMatching(/^[A-Z0-9]{6}$/),
    label: 'Maya',
    coversBilling: true,
    expiresAt: '2027-01-21T20:00:00.000Z',
  });
});

test("lists only the coach's own invites", async () => {
  const { coach, invite } = await createCoachWithInvite();
  await createCoachWithInvite();

  expect(await coach.callEndpoint('listInvites')).toEqual({ invites: [invite] });
});

test('previews the coach without a session, and without the label', async () => {
  const { invite } = await createCoachWithInvite({ label: 'Maya' });

  const response = await previewInvite(` ${invite.code.toLowerCase()} `);

  expect(response.body).toEqual({ code: invite.code, coachName: 'Dana', coversBilling: true });
});

test('identifies a coach without a name by address', async () => {
  const coach = await server.createUser({ isCoach: true });
  const { code } = await coach.callEndpoint('createInvite');

  expect((await previewInvite(code)).body.coachName).toBe(coach.email);
});

test('rejects a cancelled code', async () => {
  const { coach, invite } = await createCoachWithInvite();

  await coach.callEndpoint('cancelInvite', { inviteId: invite.id });

  expect((await previewInvite(invite.code)).body.error.code).toBe('invite_not_found');
});

test('rejects a code after 7 days', async () => {
  const { invite } = await createCoachWithInvite();

  server.clock.advanceTime(7 * DAY_MS);

  expect((await previewInvite(invite.code)).body.error.code).toBe('invite_not_found');
});

test('deletes expired invites in the scheduled job', async () => {
  await createCoachWithInvite();
  server.clock.advanceTime(7 * DAY_MS);

  await deleteExpiredInvitesJob.run(server.dependencies, undefined);

  expect(await server.dependencies.database.$count(coachInvites)).toBe(0);
});

test('limits the number of open invites', async () => {
  const coach = await server.createUser({ isCoach: true });
  await Promise.all(
    Array.from({ length: MAX_OPEN_INVITE_COUNT }, () => insertInvite(server.dependencies, coach.id, {})),
  );

  const response = await coach.sendRequest('createInvite');

  expect(response.body.error.code).toBe('invite_limit_reached');
});

test('rate-limits code attempts from one IP address', async () => {
  const { invite } = await createCoachWithInvite();
  await Promise.all(
    Array.from({ length: INVITE_CODE_IP_LIMIT.maxAttemptCount }, () => previewInvite('000000')),
  );

  expect((await previewInvite(invite.code)).statusCode).toBe(429);
});
