import { AppStoreServerAPIClient, type Environment } from '@apple/app-store-server-library';
import fetch from 'node-fetch';

const REQUEST_TIMEOUT_MS = 10_000;

export interface AppStoreCredentials {
  bundleId: string;
  issuerId: string;
  keyId: string;
  /** The In-App Purchase key from App Store Connect, as PEM. */
  privateKey: string;
}

/** Apple's client with a request timeout and a configurable host; version 3 has an option for neither. */
export class AppStoreApiClient extends AppStoreServerAPIClient {
  readonly #baseUrl: string;

  constructor(credentials: AppStoreCredentials, environment: Environment, baseUrl: string) {
    super(credentials.privateKey, credentials.keyId, credentials.issuerId, credentials.bundleId, environment);
    this.#baseUrl = baseUrl;
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ) {
    const url = `${this.#baseUrl}${path}?${query.toString()}`;
    return fetch(url, { method, body, headers, timeout: REQUEST_TIMEOUT_MS });
  }
}
