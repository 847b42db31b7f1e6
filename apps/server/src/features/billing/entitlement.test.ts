import { DAY_MS, SECOND_MS } from '@food-journal/core';
import { linkClient } from '@food-journal/test/support/server/coaching.ts';
import { insertSubscription } from '@food-journal/test/support/server/subscriptions.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { describe, expect, test } from 'vitest';

const server = setUpTestServer();

/** Links `clientCount` new users without a plan to `coach`, and returns them oldest link first. */
async function createClients(coach, clientCount: number, inviteOptions = {}) {
  const clients = [];
  while (clients.length < clientCount) {
    const client = await server.createUser({ productId: null });
    await linkClient(coach, client, inviteOptions);
    server.clock.advanceTime(SECOND_MS);
    clients.push(client);
  }
  return clients;
}

function createCoach(options = {}) {
  return server.createUser({ isCoach: true, displayName: 'Dana', productId: null, ...options });
}

async function getPlan(user): Promise<string> {
  return (await user.callEndpoint('getEntitlement')).plan;
}

describe('seats', () => {
  test('the trial runs for 7 days from the first invite', async () => {
    const coach = await createCoach();
    await coach.callEndpoint('createInvite', {});
    server.clock.advanceTime(DAY_MS);
    await coach.callEndpoint('createInvite', {});

    const { seats } = await coach.callEndpoint('getEntitlement');

    expect(seats).toMatchObject({ status: 'trial', seatCount: 3, endsAt: '2027-01-21T20:00:00.000Z' });
  });

  test('a covered user has the client role', async () => {
    const [client] = await createClients(await createCoach(), 1);

    expect(await client.callEndpoint('getProfile')).toMatchObject({ role: 'client' });
  });

  test('a client becomes a journaler when the seats end', async () => {
    const [client] = await createClients(await createCoach(), 1);

    server.clock.advanceTime(7 * DAY_MS);

    expect(await client.callEndpoint('getProfile')).toMatchObject({ role: 'journaler' });
  });

  test('buying seats covers the linked users again', async () => {
    const coach = await createCoach();
    const [client] = await createClients(coach, 1);
    server.clock.advanceTime(7 * DAY_MS);

    await insertSubscription(server.dependencies, coach.id, 'seats_5');

    expect(await getPlan(client)).toBe('client');
  });

  test('a link without covered billing uses no seat', async () => {
    const coach = await createCoach();

    const [user] = await createClients(coach, 1, { coversBilling: false });

    expect(await getPlan(user)).toBe('none');
    expect((await coach.callEndpoint('getEntitlement')).seats.usedSeatCount).toBe(0);
  });

  test('after a downgrade, the oldest links stay covered', async () => {
    const subscription = { expiresAt: '2027-01-15T20:00:00.000Z', renewalProductId: null };
    const coach = await createCoach({ productId: 'seats_20', subscription });
    const clients = await createClients(coach, 6);
    server.clock.advanceTime(DAY_MS);

    await insertSubscription(server.dependencies, coach.id, 'seats_5');

    expect(await Promise.all(clients.map(getPlan))).toEqual([
      'client',
      'client',
      'client',
      'client',
      'client',
      'none',
    ]);
  });
});

describe('without a plan', () => {
  test.each([
    ['a journaler', false],
    ['a coach', true],
  ])('the photo of %s is stored but not recognised', async (_role, isCoach) => {
    const user = await server.createUser({ isCoach, productId: null });

    const meal = await user.createPhotoMeal({ recognize: true });

    expect(meal).toMatchObject({ recognitionStatus: 'none', photoUrl: expect.any(String) });
  });

  test('a recognition request answers plan_required', async () => {
    const user = await server.createUser({ productId: null });
    const meal = await user.createPhotoMeal();

    const response = await user.sendRequest('requestRecognition', { id: meal.id });

    expect(response.body.error.code).toBe('plan_required');
  });

  test('entries can be written and read', async () => {
    const user = await server.createUser({ productId: null });

    await user.createEntry('water');

    expect(await user.listEntries()).toHaveLength(1);
  });
});
