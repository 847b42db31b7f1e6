import { NOTIFICATION_PATHS } from '@food-journal/server/features/billing/routes.ts';
import { afterAll, beforeAll, beforeEach } from 'vitest';

/** Connects `server`, from `setUpTestServer`, to the production adapter of the store mock that `startMock` starts. */
export function setUpStore(server, startMock) {
  const store = {
    sendReceipt: (user, subscription, options) =>
      user.sendRequest('verifyPurchase', {
        store: store.mock.store,
        receipt: store.mock.createReceipt(subscription, options),
      }),
    deliverNotification: (notification) =>
      server
        .createClient()
        .sendRaw({ method: 'POST', url: NOTIFICATION_PATHS[store.mock.store], ...notification }),
    sendNotification: (subscription, options) =>
      store.deliverNotification(store.mock.createNotification(subscription, options)),
    /** Returns a new user and the store's record of the subscription that the user has bought and verified. */
    async createSubscriber(purchaseOptions = {}) {
      const user = await server.createUser({ productId: null });
      const subscription = store.mock.purchaseSubscription({ purchaserId: user.id, ...purchaseOptions });
      await user.callEndpoint('verifyPurchase', {
        store: store.mock.store,
        receipt: store.mock.createReceipt(subscription),
      });
      return { user, subscription };
    },
  };

  beforeAll(async () => {
    // Each test has a new clock.
    store.mock = await startMock({ getCurrentTime: () => server.clock.getCurrentTime() });
  });

  beforeEach(async () => {
    await server.pool.query('delete from subscriptions');
    store.mock.setFailure(null);
    server.dependencies.receiptVerifiers = { [store.mock.store]: store.mock.verifier };
  });

  afterAll(() => store.mock.stop());

  return store;
}
