import { STRAP_REDIRECT_URI } from '@food-journal/core';
import type { WhoopConfig } from '@food-journal/server/adapters/whoop/whoop-strap-source.ts';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export const SLEEP_PATH = '/developer/v2/activity/sleep';

const CLIENT = { clientId: 'whoop-client', clientSecret: 'whoop-secret' };
const DEFAULT_PAGE_SIZE = 10;
const MAX_PAGE_SIZE = 25;

export interface WhoopMockRecord {
  id: string;
  start: string;
  end: string;
  timezone_offset: string;
  score_state: 'SCORED' | 'PENDING_SCORE' | 'UNSCORABLE';
  score?: object;
  sport_name?: string;
  nap?: boolean;
}

interface MockResponse {
  status: number;
  headers?: Record<string, string>;
  body?: object | string;
}

export function createWhoopRecord(
  fields: Pick<WhoopMockRecord, 'start' | 'end'> & Partial<WhoopMockRecord>,
): WhoopMockRecord {
  return { id: randomUUID(), timezone_offset: 'Z', score_state: 'SCORED', score: {}, ...fields };
}

/** The WHOOP API v2 on loopback, for one member. */
export class WhoopMock {
  workouts: WhoopMockRecord[] = [];
  sleeps: WhoopMockRecord[] = [];
  /** Responses that replace the normal ones, by path. */
  readonly responseOverrides = new Map<string, MockResponse>();
  requestCount = 0;
  refreshCount = 0;

  readonly #scopesByCode = new Map<string, string>();
  readonly #server = createServer();
  #accessToken: string | null = null;
  #refreshToken: string | null = null;

  async start(): Promise<WhoopConfig> {
    this.#server.on('request', async (request, response) => {
      const { status, headers, body } = await this.#handleRequest(request);
      response.writeHead(status, headers).end(typeof body === 'object' ? JSON.stringify(body) : body);
    });
    await once(this.#server.listen(0, '127.0.0.1'), 'listening');
    return { ...CLIENT, baseUrl: `http://127.0.0.1:${(this.#server.address() as AddressInfo).port}` };
  }

  async stop(): Promise<void> {
    this.#server.close().closeAllConnections();
    await once(this.#server, 'close');
  }

  get hasGrant(): boolean {
    return this.#refreshToken !== null;
  }

  /** Approves `authorizationUrl` as the member, and returns the query of the redirect. */
  authorize(authorizationUrl: string): { code: string; state: string } {
    const query = new URL(authorizationUrl).searchParams;
    const state = query.get('state') ?? '';
    const isValid =
      query.get('response_type') === 'code' &&
      query.get('client_id') === CLIENT.clientId &&
      query.get('redirect_uri') === STRAP_REDIRECT_URI &&
      state.length === 8;
    if (!isValid) throw new Error(`Invalid authorizationUrl: ${authorizationUrl}`);
    const code = randomUUID();
    this.#scopesByCode.set(code, query.get('scope') ?? '');
    return { code, state };
  }

  expireAccessToken(): void {
    this.#accessToken = null;
  }

  revokeGrant(): void {
    this.#accessToken = null;
    this.#refreshToken = null;
  }

  async #handleRequest(request: IncomingMessage): Promise<MockResponse> {
    this.requestCount += 1;
    const { pathname, searchParams } = new URL(request.url ?? '', 'http://127.0.0.1');
    const override = this.responseOverrides.get(pathname);
    if (override !== undefined) return override;

    const route = `${request.method} ${pathname}`;
    if (route === 'POST /oauth/oauth2/token')
      return this.#grantTokens(new URLSearchParams(await text(request)));
    if (this.#accessToken === null || request.headers.authorization !== `Bearer ${this.#accessToken}`) {
      return { status: 401, body: 'Authorization was not valid' };
    }
    if (route === 'GET /developer/v2/activity/workout') return getPage(this.workouts, searchParams);
    if (route === `GET ${SLEEP_PATH}`) return getPage(this.sleeps, searchParams);
    if (route !== 'DELETE /developer/v2/user/access') return { status: 404 };
    this.revokeGrant();
    return { status: 204 };
  }

  #grantTokens(form: URLSearchParams): MockResponse {
    if (form.get('client_id') !== CLIENT.clientId || form.get('client_secret') !== CLIENT.clientSecret) {
      return { status: 401, body: { error: 'invalid_client' } };
    }
    if (form.get('grant_type') === 'refresh_token') {
      this.refreshCount += 1;
      if (this.hasGrant && form.get('refresh_token') === this.#refreshToken) {
        return this.#rotateTokens(form.get('scope') ?? '');
      }
      // WHOOP does not document which of the two errors it returns.
      return {
        status: 400,
        body: { error: this.refreshCount % 2 === 0 ? 'invalid_grant' : 'invalid_request' },
      };
    }
    const code = form.get('code') ?? '';
    const scope = this.#scopesByCode.get(code);
    this.#scopesByCode.delete(code);
    if (scope === undefined || form.get('redirect_uri') !== STRAP_REDIRECT_URI) {
      return { status: 400, body: { error: 'invalid_grant' } };
    }
    return this.#rotateTokens(scope);
  }

  #rotateTokens(scope: string): MockResponse {
    this.#accessToken = `access-${randomUUID()}`;
    this.#refreshToken = scope.split(' ').includes('offline') ? `refresh-${randomUUID()}` : null;
    const tokens = { access_token: this.#accessToken, refresh_token: this.#refreshToken ?? undefined };
    return { status: 200, body: { ...tokens, expires_in: 3600, scope, token_type: 'bearer' } };
  }
}

function getPage(records: WhoopMockRecord[], query: URLSearchParams): MockResponse {
  const pageSize = Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
  if (pageSize > MAX_PAGE_SIZE) return { status: 400 };
  const startIndex = Number(query.get('nextToken') ?? 0);
  const endIndex = startIndex + pageSize;
  const matchingRecords = records
    .filter((record) => Date.parse(record.end) >= Date.parse(query.get('start') ?? '1970-01-01'))
    .sort((first, second) => Date.parse(second.start) - Date.parse(first.start));
  const nextToken = endIndex < matchingRecords.length ? String(endIndex) : undefined;
  return {
    status: 200,
    body: { records: matchingRecords.slice(startIndex, endIndex), next_token: nextToken },
  };
}
