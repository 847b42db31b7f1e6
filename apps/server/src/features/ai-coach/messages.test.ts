import {
  DECLINED_ADVICE_REPLY,
  HIDDEN_NUTRITION_REPLY,
  MEDICAL_NOTICE,
  SUPPORT_REPLY,
} from '@food-journal/core';
import {
  buildNewMessage,
  createFailingCoachModel,
  createFixedCoachModel,
} from '@food-journal/test/support/server/ai-coach.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { describe, expect, test } from 'vitest';
import type { ModelReply } from './coach-model.ts';

const server = setUpTestServer();

function askCoach(user, modelReply: Partial<ModelReply> = {}, question?: string) {
  server.dependencies.coachModel = createFixedCoachModel(modelReply);
  return user.callEndpoint('createAiCoachMessage', buildNewMessage(question));
}

async function listReplies(user) {
  return (await user.callEndpoint('listAiCoachMessages')).messages.map((message) => message.reply);
}

describe('citations', () => {
  test("keeps each reference to the user's own entry once, and drops the rest", async () => {
    const user = await server.createUser();
    const meal = await user.createEntry('meal');
    const foreignMeal = await (await server.createUser()).createEntry('meal');

    const reply = await askCoach(user, { citedReferences: ['e1', 'e1', 'e2', foreignMeal.id] });

    expect(reply.citedEntries).toEqual([meal]);
  });

  test('drops an entry that the context does not list', async () => {
    const user = await server.createUser();
    await user.createEntry('meal', { items: [{ name: 'Soup' }], occurredAt: '2026-11-01T12:00:00Z' });

    const reply = await askCoach(user, { citedReferences: ['e1'] });

    expect(reply.citedEntries).toEqual([]);
  });

  test('drops an entry that was deleted after the reply', async () => {
    const user = await server.createUser();
    const meal = await user.createEntry('meal');
    await askCoach(user, { citedReferences: ['e1'] });

    await user.callEndpoint('deleteEntry', { id: meal.id });

    expect(await listReplies(user)).toMatchObject([{ citedEntries: [] }]);
  });

  test('removes references from the text', async () => {
    const reply = await askCoach(await server.createUser(), { body: 'You enjoyed lunch [e1, e2].' });

    expect(reply.body).toBe('You enjoyed lunch.');
  });
});

describe('safety', () => {
  test('adds the notice to a question about symptoms that the model did not flag', async () => {
    const reply = await askCoach(await server.createUser(), {}, 'Why am I dizzy after lunch?');

    expect(reply.notice).toBe(MEDICAL_NOTICE);
  });

  test('adds the notice when only the model flags the topic', async () => {
    const reply = await askCoach(await server.createUser(), { isMedicalTopic: true }, 'Tengo mareos');

    expect(reply.notice).toBe(MEDICAL_NOTICE);
  });

  test('answers a figure of speech without a notice', async () => {
    const reply = await askCoach(await server.createUser(), {}, 'I’m dying for pizza');

    expect(reply).toMatchObject({ kind: 'answer', notice: null });
  });

  test('replaces a reply that the model flags as a crisis', async () => {
    const reply = await askCoach(await server.createUser(), { isCrisis: true, nextStep: 'Take a walk' });

    expect(reply).toMatchObject({ kind: 'support', body: SUPPORT_REPLY, nextStep: null });
  });

  test('replaces a reply that consists of dosing advice', async () => {
    const reply = await askCoach(await server.createUser(), { body: 'Take 4 units of insulin.' });

    expect(reply.body).toBe(DECLINED_ADVICE_REPLY);
  });

  test('drops a restrictive next step', async () => {
    const reply = await askCoach(await server.createUser(), { nextStep: 'Skip dinner' });

    expect(reply.nextStep).toBeNull();
  });
});

describe('hidden macros', () => {
  test('removes a calorie figure from a new reply and its citations', async () => {
    const user = await server.createUser({ showMacros: false });
    await user.createEntry('meal', { kcal: 520 });

    const reply = await askCoach(user, {
      body: 'A good lunch. It had about 520 kcal.',
      citedReferences: ['e1'],
    });

    expect(reply).toMatchObject({ body: 'A good lunch.', citedEntries: [{ kcal: null }] });
  });

  test('removes a calorie figure from a reply written while macros were shown', async () => {
    const user = await server.createUser({ showMacros: true });
    const reply = await askCoach(user, { body: 'A good lunch. It had about 520 kcal.' });

    await user.callEndpoint('updateProfile', { showMacros: false });

    expect(reply.body).toContain('520 kcal');
    expect(await listReplies(user)).toMatchObject([{ body: 'A good lunch.' }]);
  });

  test('removes a bare figure from the reply to a follow-up of a calorie question', async () => {
    const user = await server.createUser({ showMacros: false });
    await askCoach(user, {}, 'How many calories was lunch?');

    const reply = await askCoach(user, { body: 'About 700.' }, 'And dinner?');

    expect(reply.body).toBe(HIDDEN_NUTRITION_REPLY);
  });
});

describe('history', () => {
  test('pages from the newest message to the oldest', async () => {
    const user = await server.createUser();
    const questions = Array.from({ length: 21 }, (_, index) => `Question ${index}`);
    for (const question of questions) await askCoach(user, {}, question);

    const firstPage = await user.callEndpoint('listAiCoachMessages');
    const lastPage = await user.callEndpoint('listAiCoachMessages', { before: firstPage.nextCursor });

    const bodies = [...firstPage.messages, ...lastPage.messages].map((message) => message.body);
    expect(bodies).toEqual(questions.toReversed());
    expect(lastPage.nextCursor).toBeNull();
  });

  test('is refused while Smart Features are off', async () => {
    const user = await server.createUser({ smartFeaturesEnabled: false });

    const response = await user.sendRequest('listAiCoachMessages');

    expect(response.body.error.code).toBe('smart_features_off');
  });

  test('returns when Smart Features are on again', async () => {
    const user = await server.createUser();
    const reply = await askCoach(user);

    await user.callEndpoint('updateProfile', { smartFeaturesEnabled: false });
    await user.callEndpoint('updateProfile', { smartFeaturesEnabled: true });

    expect(await listReplies(user)).toEqual([reply]);
  });

  test('deletes a failed message', async () => {
    const user = await server.createUser();
    const message = buildNewMessage();
    server.dependencies.coachModel = createFailingCoachModel();
    await user.sendRequest('createAiCoachMessage', message);

    await user.callEndpoint('deleteFailedAiCoachMessage', { id: message.id });

    expect(await listReplies(user)).toEqual([]);
  });

  test('does not delete an answered message', async () => {
    const user = await server.createUser();
    const message = buildNewMessage();
    server.dependencies.coachModel = createFixedCoachModel();
    const reply = await user.callEndpoint('createAiCoachMessage', message);

    await user.callEndpoint('deleteFailedAiCoachMessage', { id: message.id });

    expect(await listReplies(user)).toEqual([reply]);
  });

  test('omits a dismissed next step', async () => {
    const user = await server.createUser();
    const reply = await askCoach(user, { nextStep: 'Eat lunch outside' });

    await user.callEndpoint('dismissNextStep', { id: reply.id });

    expect(reply.nextStep).toBe('Eat lunch outside');
    expect(await listReplies(user)).toMatchObject([{ nextStep: null }]);
  });

  test('marks a reported reply', async () => {
    const user = await server.createUser();
    const reply = await askCoach(user);

    await user.callEndpoint('reportAiCoachReply', { id: reply.id, reason: 'inaccurate' });

    expect(await listReplies(user)).toMatchObject([{ isReported: true }]);
  });

  test("returns 404 for a report of another user's reply", async () => {
    const reply = await askCoach(await server.createUser());
    const otherUser = await server.createUser();

    const response = await otherUser.sendRequest('reportAiCoachReply', { id: reply.id, reason: 'other' });

    expect(response.statusCode).toBe(404);
  });
});
