import { SECOND_MS, STRAP_REDIRECT_URI } from '@food-journal/core';
import {
  StrapAuthorizationError,
  StrapRateLimitError,
  StrapRequestError,
  type StrapRecord,
  type StrapSource,
  type StrapTokens,
} from '../../features/strap/strap-source.ts';
import { activityPageSchema, tokenResponseSchema, type WhoopActivity } from './whoop-schemas.ts';

const SCOPE = 'offline read:workout read:sleep';
const PAGE_SIZE = 25;
const MAX_PAGE_COUNT = 80;
const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const DEFAULT_RATE_LIMIT_RESET_SECONDS = 60;

export interface WhoopConfig {
  baseUrl: string;
  clientId: string;
  clientSecret: string;
}

export function createWhoopStrapSource(config: WhoopConfig): StrapSource {
  return {
    getAuthorizationUrl(state) {
      return createUrl(config, '/oauth/oauth2/auth', {
        response_type: 'code',
        client_id: config.clientId,
        redirect_uri: STRAP_REDIRECT_URI,
        scope: SCOPE,
        state,
      }).href;
    },
    exchangeCode(code) {
      return requestTokens(config, {
        grant_type: 'authorization_code',
        code,
        redirect_uri: STRAP_REDIRECT_URI,
      });
    },
    refreshTokens(refreshToken) {
      return requestTokens(config, {
        grant_type: 'refresh_token',
        refresh_token: refreshToken,
        scope: 'offline',
      });
    },
    async listRecords(accessToken, since) {
      const workouts = await listActivities(config, 'workout', accessToken, since);
      const sleeps = await listActivities(config, 'sleep', accessToken, since);
      return [...workouts.map(mapWorkout), ...sleeps.map(mapSleep)];
    },
    async revokeAccess(accessToken) {
      await requestResource('DELETE', createUrl(config, '/developer/v2/user/access'), accessToken);
    },
  };
}

function createUrl({ baseUrl }: WhoopConfig, path: string, query: Record<string, string> = {}): URL {
  const url = new URL(path, baseUrl);
  url.search = new URLSearchParams(query).toString();
  return url;
}

async function requestTokens(config: WhoopConfig, grant: Record<string, string>): Promise<StrapTokens> {
  const response = await fetch(createUrl(config, '/oauth/oauth2/token'), {
    method: 'POST',
    body: new URLSearchParams({ ...grant, client_id: config.clientId, client_secret: config.clientSecret }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const body = await response.text();
  // invalid_client means a wrong client secret, which says nothing about the user's grant.
  if (body.includes('"invalid_client"')) throw new Error('WHOOP rejected the client id or client secret');
  if (response.status === 400) throw new StrapAuthorizationError('WHOOP rejected the grant with status 400');
  requireSuccess(response);

  const tokens = tokenResponseSchema.validateSync(JSON.parse(body));
  return { accessToken: tokens.access_token, refreshToken: tokens.refresh_token };
}

async function requestResource(method: 'GET' | 'DELETE', url: URL, accessToken: string): Promise<string> {
  const response = await fetch(url, {
    method,
    headers: { authorization: `Bearer ${accessToken}` },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const body = await response.text();
  requireSuccess(response);
  return body;
}

function requireSuccess({ ok, status, headers, url }: Response): void {
  if (ok) return;
  const message = `WHOOP answered ${new URL(url).pathname} with status ${status}`;
  if (status === 400) throw new StrapRequestError(message);
  if (status === 401) throw new StrapAuthorizationError(message);
  if (status === 429) {
    const resetSeconds = Number(headers.get('x-ratelimit-reset')) || DEFAULT_RATE_LIMIT_RESET_SECONDS;
    throw new StrapRateLimitError(resetSeconds * SECOND_MS);
  }
  throw new Error(message);
}

async function listActivities(
  config: WhoopConfig,
  collection: 'workout' | 'sleep',
  accessToken: string,
  since: Date,
): Promise<WhoopActivity[]> {
  const activities: WhoopActivity[] = [];
  const query: Record<string, string> = { start: since.toISOString(), limit: String(PAGE_SIZE) };
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const url = createUrl(config, `/developer/v2/activity/${collection}`, query);
    const page = activityPageSchema.validateSync(JSON.parse(await requestResource('GET', url, accessToken)));
    activities.push(...page.records);
    if (!page.next_token) return activities;
    query.nextToken = page.next_token;
  }
  throw new StrapRequestError(`The WHOOP ${collection} list exceeds ${MAX_PAGE_COUNT} pages`);
}

function mapWorkout(activity: WhoopActivity): StrapRecord {
  return { ...mapCommonFields(activity), type: 'workout', sportName: formatSportName(activity.sport_name) };
}

function mapSleep(activity: WhoopActivity): StrapRecord {
  return { ...mapCommonFields(activity), type: 'sleep' };
}

function mapCommonFields({ id, start, end, timezone_offset }: WhoopActivity) {
  return {
    externalId: id,
    startedAt: start,
    endedAt: end,
    utcOffsetMinutes: parseUtcOffset(timezone_offset),
  };
}

/** Converts `Z`, `+hh:mm` or `-hh:mm` to minutes. */
function parseUtcOffset(offset: string): number {
  if (offset === 'Z') return 0;
  const minutes = Number(offset.slice(1, 3)) * 60 + Number(offset.slice(4));
  return offset.startsWith('-') ? -minutes : minutes;
}

/** Converts an identifier such as `functional-fitness` to `Functional fitness`. */
function formatSportName(sportName: WhoopActivity['sport_name']): string {
  const words = sportName?.replaceAll(/[-_]/g, ' ').trim() || 'workout';
  return words.charAt(0).toUpperCase() + words.slice(1);
}
