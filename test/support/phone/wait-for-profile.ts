import { expect } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';

/** Waits until the server's profile of `user` has `expectedFields`. */
export function waitForProfile(user, expectedFields: Record<string, unknown>): Promise<void> {
  return waitFor(async () => expect(await user.callEndpoint('getProfile')).toMatchObject(expectedFields));
}
