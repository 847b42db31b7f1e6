import type { StrapRecord, StrapSource } from '@food-journal/server/features/strap/strap-source.ts';

export const FAKE_STRAP_TOKENS = { accessToken: 'sample-access-token', refreshToken: 'sample-refresh-token' };

/** Accepts any authorization code, and gives every user the records of `listSampleRecords`. */
export function createFakeStrapSource(listSampleRecords: () => StrapRecord[]): StrapSource {
  return {
    getAuthorizationUrl: (state) => `https://strap.example.com/authorize?state=${state}`,
    exchangeCode: () => Promise.resolve(FAKE_STRAP_TOKENS),
    refreshTokens: () => Promise.resolve(FAKE_STRAP_TOKENS),
    listRecords: (_accessToken, since) =>
      Promise.resolve(listSampleRecords().filter((record) => new Date(record.endedAt) > since)),
    revokeAccess: () => Promise.resolve(),
  };
}
