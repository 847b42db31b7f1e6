import { createWhoopStrapSource } from '@food-journal/server/adapters/whoop/whoop-strap-source.ts';
import { onTestFinished } from 'vitest';
import { WhoopMock } from '../../mocks/whoop.ts';

/** Gives `server` the WHOOP adapter with a loopback mock, and returns the mock and a user who can connect. */
export async function createStrapUser(server) {
  const whoop = new WhoopMock();
  server.dependencies.strapSource = createWhoopStrapSource(await whoop.start());
  onTestFinished(() => whoop.stop());
  const user = await server.createUser();

  /** Returns the `code` and `state` of the provider's redirect. */
  async function authorizeStrap() {
    const { authorizationUrl } = await user.callEndpoint('createStrapAuthorization');
    return whoop.authorize(authorizationUrl);
  }

  return {
    whoop,
    user,
    authorizeStrap,
    /** Connects and runs the first sync. */
    async connectStrap() {
      await user.callEndpoint('connectStrap', await authorizeStrap());
      await server.runJobs();
    },
  };
}
