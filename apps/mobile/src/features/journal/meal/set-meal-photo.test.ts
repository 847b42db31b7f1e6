import { installFakeNetwork } from '@food-journal/test/support/phone/fake-network.ts';
import { createHeadlessPhone } from '@food-journal/test/support/phone/headless-phone.ts';
import { MEAL_PHOTO_PATH } from '@food-journal/test/support/server/test-client.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { expect, onTestFinished, test } from 'vitest';
import { setMealPhoto } from '../data/entry-actions.ts';

const server = setUpTestServer();

test.each([
  { items: [], expectedStatus: 'pending' },
  { items: [{ name: 'Soup', portion: '' }], expectedStatus: 'none' },
])(
  'recognition is $expectedStatus for a new photo of a meal with $items.length items',
  async ({ items, expectedStatus }) => {
    installFakeNetwork(server);
    const user = await server.createUser();
    const meal = await user.createEntry('meal', { items });
    const phone = createHeadlessPhone({ apiUrl: 'http://localhost', clock: server.clock });
    await phone.signIn(user);
    onTestFinished(() => phone.scope.close());
    await phone.fetchProfile();

    await setMealPhoto(phone.scope, meal, MEAL_PHOTO_PATH);
    await phone.waitForOutbox();

    expect((await user.getEntry(meal.id)).recognitionStatus).toBe(expectedStatus);
  },
);
