import { randomBytes } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, type EndpointInput, type StrapIntegration } from '@food-journal/core';
import { runInTransaction } from '../../database/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { deleteStrapEntries, detachStrapEntries, hasStrapEntries } from './import-entries.ts';
import { enqueueStrapJob, revokeStrapAccessJob, syncStrapJob } from './jobs.ts';
import {
  claimAuthorization,
  findConnection,
  isConnectionActive,
  lockConnection,
  saveAuthorization,
  saveConnection,
  type StrapConnection,
} from './queries.ts';
import { StrapAuthorizationError, type StrapSource, type StrapTokens } from './strap-source.ts';
import { getSyncStart } from './sync-strap.ts';
import { encryptTokens } from './token-encryption.ts';

// 6 bytes are 8 base64 characters, the length of `state` that WHOOP documents.
const STATE_BYTE_COUNT = 6;
const AUTHORIZATION_LIFETIME_MS = 15 * MINUTE_MS;
/** The app stops waiting for a sync after this time; the job's retries continue. */
const SYNC_TIMEOUT_MS = MINUTE_MS;

// These two limits protect the provider's quota, which all users share.
const MIN_SYNC_INTERVAL_MS = 10 * MINUTE_MS;
const CONNECTION_RATE_LIMIT: RateLimit = { name: 'strap_connection', maxAttemptCount: 10, windowMs: HOUR_MS };

export async function getStrapIntegration(context: RequestContext): Promise<StrapIntegration> {
  const connection = await findConnection(context.database, context.userId);
  if (connection === undefined || connection.isDisconnected) {
    return {
      status: context.strapSource === null ? 'unavailable' : 'off',
      lastSyncAt: null,
      isSyncing: false,
      ...((await hasStrapEntries(context.database, context.userId)) && { hasKeptEntries: true }),
    };
  }
  return {
    status: isConnectionActive(connection) ? 'connected' : 'error',
    lastSyncAt: connection.lastSyncAt,
    isSyncing: connection.isSyncPending && getSyncRequestAgeMs(context, connection) < SYNC_TIMEOUT_MS,
  };
}

export async function createStrapAuthorization(
  context: RequestContext,
): Promise<{ authorizationUrl: string }> {
  const source = requireStrapSource(context);
  const state = randomBytes(STATE_BYTE_COUNT).toString('base64url');
  const expiresAt = new Date(
    context.clock.getCurrentTime().getTime() + AUTHORIZATION_LIFETIME_MS,
  ).toISOString();
  await saveAuthorization(context.database, { userId: context.userId, state, expiresAt });
  return { authorizationUrl: source.getAuthorizationUrl(state) };
}

export async function connectStrap(
  context: RequestContext,
  { code, state }: EndpointInput<'connectStrap'>,
): Promise<StrapIntegration> {
  const { userId, config } = context;
  const source = requireStrapSource(context);
  await enforceRateLimit(context, CONNECTION_RATE_LIMIT, userId);
  if (!(await claimAuthorization(context, userId, state))) {
    throw new ApiError('strap_authorization_failed', 'state is unknown, expired or already used');
  }
  const tokens = await exchangeCode(context, source, code);

  return runInTransaction(context, async (transactionContext) => {
    await lockConnection(transactionContext.database, userId);
    const firstSyncStart = getSyncStart(null, context.clock.getCurrentTime());
    await detachStrapEntries(transactionContext.database, userId, firstSyncStart);
    return startSync(transactionContext, {
      userId,
      encryptedTokens: encryptTokens(config.secretKey, userId, tokens),
      isDisconnected: false,
      lastSyncAt: null,
    });
  });
}

export function requestStrapSync(requestContext: RequestContext): Promise<StrapIntegration> {
  return runInTransaction(requestContext, async (context) => {
    const connection = await lockConnection(context.database, context.userId);
    const isDue =
      isConnectionActive(connection) && getSyncRequestAgeMs(context, connection) >= MIN_SYNC_INTERVAL_MS;
    return isDue ? startSync(context, connection) : getStrapIntegration(context);
  });
}

export function disconnectStrap(
  requestContext: RequestContext,
  { shouldRemoveEntries }: EndpointInput<'disconnectStrap'>,
): Promise<StrapIntegration> {
  return runInTransaction(requestContext, async (context) => {
    const { database, userId } = context;
    const connection = await lockConnection(database, userId);
    if (connection !== undefined) {
      await saveConnection(database, { ...connection, isDisconnected: true });
      await enqueueStrapJob(database, revokeStrapAccessJob, userId);
    }
    if (shouldRemoveEntries) await deleteStrapEntries(database, userId);
    return getStrapIntegration(context);
  });
}

function requireStrapSource({ strapSource }: RequestContext): StrapSource {
  if (strapSource === null) throw new ApiError('strap_unavailable', 'The server has no strap credentials');
  return strapSource;
}

async function exchangeCode(
  { logger }: RequestContext,
  source: StrapSource,
  code: string,
): Promise<StrapTokens> {
  try {
    return await source.exchangeCode(code);
  } catch (error) {
    if (error instanceof StrapAuthorizationError) {
      throw new ApiError('strap_authorization_failed', 'The strap provider rejected code');
    }
    logger.error({ err: error }, 'Strap code exchange failed');
    throw new ApiError('strap_unavailable', 'The strap provider returned no tokens');
  }
}

async function startSync(
  context: RequestContext,
  connection: Omit<StrapConnection, 'syncRequestedAt' | 'isSyncPending'>,
): Promise<StrapIntegration> {
  const syncRequestedAt = context.clock.getCurrentTime().toISOString();
  await saveConnection(context.database, { ...connection, syncRequestedAt, isSyncPending: true });
  await enqueueStrapJob(context.database, syncStrapJob, context.userId);
  return getStrapIntegration(context);
}

function getSyncRequestAgeMs({ clock }: RequestContext, { syncRequestedAt }: StrapConnection): number {
  return clock.getCurrentTime().getTime() - Date.parse(syncRequestedAt);
}
