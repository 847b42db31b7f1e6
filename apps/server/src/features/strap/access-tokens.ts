import { runInTransaction } from '../../database/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { findConnection, lockConnection, saveConnection, type StrapConnection } from './queries.ts';
import { StrapAuthorizationError, type StrapSource, type StrapTokens } from './strap-source.ts';
import { decryptTokens, encryptTokens } from './token-encryption.ts';

/**
 * Calls `request` with the connection's access token, and after a rejection once more with a refreshed one.
 * Resolves to `null` when the connection has no valid grant.
 */
export async function callWithAccessToken<Result>(
  dependencies: ServerDependencies,
  source: StrapSource,
  connection: StrapConnection,
  request: (accessToken: string) => Promise<Result>,
): Promise<Result | null> {
  const { userId, encryptedTokens } = connection;
  if (encryptedTokens === null) return null;
  try {
    return await request(decryptTokens(dependencies.config.secretKey, userId, encryptedTokens).accessToken);
  } catch (error) {
    if (!(error instanceof StrapAuthorizationError)) throw error;
  }
  const tokens = await refreshTokens(dependencies, source, connection);
  return tokens && request(tokens.accessToken);
}

/** Withdraws the user's grant at the provider, if there is one. */
export async function revokeStrapAccess(dependencies: ServerDependencies, userId: string): Promise<void> {
  const { database, strapSource } = dependencies;
  const connection = await findConnection(database, userId);
  if (strapSource === null || connection === undefined) return;
  await callWithAccessToken(dependencies, strapSource, connection, (accessToken) =>
    strapSource.revokeAccess(accessToken),
  );
}

/** A refresh invalidates the previous tokens, so it runs under the row lock and commits before their use. */
function refreshTokens(
  dependencies: ServerDependencies,
  source: StrapSource,
  { userId, encryptedTokens: rejectedTokens }: StrapConnection,
): Promise<StrapTokens | null> {
  return runInTransaction(dependencies, async ({ database, config, logger }) => {
    const connection = await lockConnection(database, userId);
    if (!connection?.encryptedTokens) return null;
    try {
      const storedTokens = decryptTokens(config.secretKey, userId, connection.encryptedTokens);
      const isAlreadyRefreshed = connection.encryptedTokens !== rejectedTokens;
      if (isAlreadyRefreshed) return storedTokens;

      const tokens = await source.refreshTokens(storedTokens.refreshToken);
      const encryptedTokens = encryptTokens(config.secretKey, userId, tokens);
      await saveConnection(database, { ...connection, encryptedTokens });
      return tokens;
    } catch (error) {
      if (!(error instanceof StrapAuthorizationError)) throw error;
      logger.info({ err: error, userId }, 'Strap grant is no longer valid');
      await saveConnection(database, { ...connection, encryptedTokens: null, isSyncPending: false });
      return null;
    }
  });
}
