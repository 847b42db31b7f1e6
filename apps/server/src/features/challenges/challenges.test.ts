import { randomUUID } from 'node:crypto';
import { computeChallengeProgress } from '@food-journal/core';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { describe, expect, test } from 'vitest';
import { getOwnerAccess } from '../journal/access.ts';
import { readChallenges } from './read-challenges.ts';

const server = setUpTestServer();

function buildNewChallenge(fields = {}) {
  return {
    id: randomUUID(),
    template: 'home_cooking',
    title: 'Home cooking',
    startedOn: '2027-01-10',
    ...fields,
  };
}

async function createUserWithChallenge(fields) {
  const user = await server.createUser();
  const challenge = await user.callEndpoint('startChallenge', buildNewChallenge(fields));
  return { user, challenge };
}

function createMarkedMeal(user, challenge, mark, fields = {}) {
  return user.createEntry('meal', { challengeMarks: [{ challengeId: challenge.id, mark }], ...fields });
}

async function listChallenges(user) {
  return (await user.callEndpoint('listChallenges', { userId: user.id })).challenges;
}

describe('starting a challenge', () => {
  test('stores a repeated request once', async () => {
    const { user, challenge } = await createUserWithChallenge();

    await user.callEndpoint('startChallenge', challenge);

    expect(await listChallenges(user)).toEqual([{ ...challenge, days: {} }]);
  });

  test('accepts one of several concurrent challenges of a template', async () => {
    const user = await server.createUser();

    const responses = await Promise.all(
      Array.from({ length: 3 }, () => user.sendRequest('startChallenge', buildNewChallenge())),
    );

    expect(responses.map((response) => response.statusCode).toSorted()).toEqual([200, 409, 409]);
  });

  test('accepts a template again after its challenge has stopped', async () => {
    const { user, challenge } = await createUserWithChallenge();
    await user.callEndpoint('stopChallenge', { id: challenge.id, endedOn: '2027-01-12' });

    await user.callEndpoint('startChallenge', buildNewChallenge());

    expect(await listChallenges(user)).toMatchObject([{ endedOn: null }, { endedOn: '2027-01-12' }]);
  });

  test('accepts a template that the flags no longer offer', async () => {
    server.dependencies.flags = { ...server.dependencies.flags, challengeTemplates: [] };
    const user = await server.createUser();

    const response = await user.sendRequest('startChallenge', buildNewChallenge());

    expect(response.statusCode).toBe(200);
  });

  test.each([
    ['a water goal without an amount', { template: 'water_goal' }],
    ['an amount on another template', { waterGoalMl: 2000 }],
    ['a blank title', { title: ' ' }],
    ['a future start date', { startedOn: '2027-01-16' }],
  ])('rejects %s', async (_description, fields) => {
    const user = await server.createUser();

    const response = await user.sendRequest('startChallenge', buildNewChallenge(fields));

    expect(response.statusCode).toBe(400);
  });
});

describe('stopping a challenge', () => {
  test('keeps the first end date', async () => {
    const { user, challenge } = await createUserWithChallenge();
    await user.callEndpoint('stopChallenge', { id: challenge.id, endedOn: '2027-01-12' });

    const result = await user.callEndpoint('stopChallenge', { id: challenge.id, endedOn: '2027-01-14' });

    expect(result.endedOn).toBe('2027-01-12');
  });

  test('moves an end date that precedes the start to the start', async () => {
    const { user, challenge } = await createUserWithChallenge({ startedOn: '2027-01-14' });

    const result = await user.callEndpoint('stopChallenge', { id: challenge.id, endedOn: '2027-01-13' });

    expect(result.endedOn).toBe('2027-01-14');
  });

  test('returns 404 to another user', async () => {
    const { challenge } = await createUserWithChallenge();
    const otherUser = await server.createUser();

    const response = await otherUser.sendRequest('stopChallenge', {
      id: challenge.id,
      endedOn: '2027-01-14',
    });

    expect(response.statusCode).toBe(404);
  });
});

test("lists challenges with the current date in the owner's time zone", async () => {
  const user = await server.createUser({ timeZone: 'Pacific/Kiritimati' });

  const { currentDate } = await user.callEndpoint('listChallenges', { userId: user.id });

  expect(currentDate).toBe('2027-01-15');
});

describe('marks', () => {
  test('returns the mark with the meal', async () => {
    const { user, challenge } = await createUserWithChallenge();

    await createMarkedMeal(user, challenge, 'on');

    expect(await user.listEntries()).toMatchObject([
      { challengeMarks: [{ challengeId: challenge.id, mark: 'on' }] },
    ]);
  });

  test('keeps the mark when another field changes', async () => {
    const { user, challenge } = await createUserWithChallenge();
    const meal = await createMarkedMeal(user, challenge, 'on');

    await user.callEndpoint('updateEntry', { id: meal.id, note: 'Lovely' });

    expect((await user.getEntry(meal.id)).challengeMarks).toEqual(meal.challengeMarks);
  });

  test('recomputes a day when its off-track mark is changed', async () => {
    const { user, challenge } = await createUserWithChallenge();
    const meal = await createMarkedMeal(user, challenge, 'off');

    await user.callEndpoint('updateEntry', {
      id: meal.id,
      challengeMarks: [{ challengeId: challenge.id, mark: 'on' }],
    });

    expect((await listChallenges(user))[0].days).toEqual({ '2027-01-14': 'on' });
  });

  test('removes the mark of a deleted meal', async () => {
    const { user, challenge } = await createUserWithChallenge();
    const meal = await createMarkedMeal(user, challenge, 'off');

    await user.callEndpoint('deleteEntry', { id: meal.id });

    expect((await listChallenges(user))[0].days).toEqual({});
  });

  test("stores the meal without a mark for another user's challenge", async () => {
    const { challenge } = await createUserWithChallenge();
    const otherUser = await server.createUser();

    const meal = await createMarkedMeal(otherUser, challenge, 'off');

    expect(meal.challengeMarks).toEqual([]);
  });
});

describe('history', () => {
  test('gives a streak of 3 across the clock change of 1 November 2026 in New York', async () => {
    const { user, challenge } = await createUserWithChallenge({ startedOn: '2026-10-31' });
    await createMarkedMeal(user, challenge, 'on', {
      occurredAt: '2026-10-31T00:10:00-04:00',
      utcOffsetMinutes: -240,
    });
    await createMarkedMeal(user, challenge, 'on', {
      occurredAt: '2026-11-01T23:50:00-05:00',
      utcOffsetMinutes: -300,
    });
    await createMarkedMeal(user, challenge, 'on', {
      occurredAt: '2026-11-02T21:00:00-05:00',
      utcOffsetMinutes: -300,
    });

    const [{ days }] = await listChallenges(user);

    expect(computeChallengeProgress(days, '2026-11-02').currentStreakDayCount).toBe(3);
  });

  test('adds the water entries of a day for a water goal', async () => {
    const { user } = await createUserWithChallenge({ template: 'water_goal', waterGoalMl: 1500 });
    await user.createEntry('water', { volumeMl: 1000 });
    await user.createEntry('water', { volumeMl: 500 });

    expect((await listChallenges(user))[0].days).toEqual({ '2027-01-14': 'on' });
  });

  test('returns 404 to another user', async () => {
    const { user } = await createUserWithChallenge();
    const otherUser = await server.createUser();

    const response = await otherUser.sendRequest('listChallenges', { userId: user.id });

    expect(response.statusCode).toBe(404);
  });
});

describe("with a coach's access", () => {
  function readSharedChallenges(user) {
    const access = { ...getOwnerAccess(user.id), includesPrivate: false, sharedFrom: '2027-01-13' };
    return readChallenges(server.dependencies.database, access);
  }

  test('ignores the mark of a private meal', async () => {
    const { user, challenge } = await createUserWithChallenge();
    await createMarkedMeal(user, challenge, 'on');
    await createMarkedMeal(user, challenge, 'off', { isPrivate: true });

    expect((await readSharedChallenges(user))[0].days).toEqual({ '2027-01-14': 'on' });
  });

  test('hides the days and the start date before the shared range', async () => {
    const { user, challenge } = await createUserWithChallenge();
    await createMarkedMeal(user, challenge, 'on', { occurredAt: '2027-01-12T12:00:00Z' });

    expect(await readSharedChallenges(user)).toEqual([{ ...challenge, startedOn: '2027-01-13', days: {} }]);
  });

  test('omits a challenge that ended before the shared range', async () => {
    const { user, challenge } = await createUserWithChallenge();
    await user.callEndpoint('stopChallenge', { id: challenge.id, endedOn: '2027-01-12' });

    expect(await readSharedChallenges(user)).toEqual([]);
  });
});
