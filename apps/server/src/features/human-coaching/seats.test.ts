import { DAY_MS, TRIAL_SEAT_COUNT } from '@food-journal/core';
import { linkClient } from '@food-journal/test/support/server/coaching.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { expect, test } from 'vitest';

const server = setUpTestServer();

async function createTrialCoach(clientCount: number) {
  const coach = await server.createUser({ isCoach: true, productId: null });
  for (let clientIndex = 0; clientIndex < clientCount; clientIndex += 1) {
    await linkClient(coach, await server.createUser());
  }
  return coach;
}

test('gives the last seat to one of two users who redeem their codes at once', async () => {
  const coach = await createTrialCoach(TRIAL_SEAT_COUNT - 1);
  const candidates = [
    { user: await server.createUser(), invite: await coach.callEndpoint('createInvite') },
    { user: await server.createUser(), invite: await coach.callEndpoint('createInvite') },
  ];

  const responses = await Promise.all(
    candidates.map(({ user, invite }) =>
      user.sendRequest('createCoachLink', { code: invite.code, sharingScope: 'all_history' }),
    ),
  );

  expect(responses.map(({ body }) => body.status ?? body.error.code).sort()).toEqual([
    'active',
    'no_seat_available',
  ]);
});

test('refuses an invite that covers billing when every seat is used', async () => {
  const coach = await createTrialCoach(TRIAL_SEAT_COUNT);

  const response = await coach.sendRequest('createInvite');

  expect(response.body.error.code).toBe('no_seat_available');
});

test('needs no seat for a client who pays for their own plan', async () => {
  const coach = await createTrialCoach(TRIAL_SEAT_COUNT);
  const user = await server.createUser();

  await linkClient(coach, user, { coversBilling: false });

  expect(await user.callEndpoint('getProfile')).toMatchObject({ role: 'journaler' });
});

test('ends the seat trial 7 days after the first invite', async () => {
  const coach = await createTrialCoach(0);
  await coach.callEndpoint('createInvite');
  server.clock.advanceTime(7 * DAY_MS);

  const response = await coach.sendRequest('createInvite');

  expect(response.body.error.code).toBe('no_seat_available');
});
