export interface StrapTokens {
  accessToken: string;
  refreshToken: string;
}

interface StrapRecordBase {
  externalId: string;
  startedAt: string;
  endedAt: string;
  utcOffsetMinutes: number;
}

export type StrapRecord =
  (StrapRecordBase & { type: 'sleep' }) | (StrapRecordBase & { type: 'workout'; sportName: string });

/** The provider rejected the authorization code, access token or refresh token of the call. */
export class StrapAuthorizationError extends Error {}

/** The provider's quota, which all users share, is exhausted. */
export class StrapRateLimitError extends Error {
  readonly retryAfterMs: number;

  constructor(retryAfterMs: number) {
    super(`Strap rate limit exceeded; retry after ${retryAfterMs} ms`);
    this.retryAfterMs = retryAfterMs;
  }
}

/** The provider rejected the request as malformed, so a retry cannot succeed. */
export class StrapRequestError extends Error {}

/** Any error other than the three above is temporary. */
export interface StrapSource {
  getAuthorizationUrl(state: string): string;
  exchangeCode(code: string): Promise<StrapTokens>;
  /** Invalidates both previous tokens. */
  refreshTokens(refreshToken: string): Promise<StrapTokens>;
  /** Returns every record that ends after `since`. It throws rather than return a partial list. */
  listRecords(accessToken: string, since: Date): Promise<StrapRecord[]>;
  revokeAccess(accessToken: string): Promise<void>;
}
