import { useEffect } from 'react';
import { array, string } from 'yup';
import { createApiClient } from '../../api/api-client.ts';
import { hasErrorCode } from '../../api/request-error.ts';
import { useDependencies, type AppDependencies } from '../../dependencies/app-dependencies.ts';
import { subscribeToRetryTriggers } from '../../dependencies/retry-triggers.ts';
import type { TokenStore } from '../../dependencies/token-store.ts';
import { parseStoredJson } from '../../storage/parse-stored-json.ts';

type RevocationDependencies = Pick<AppDependencies, 'apiUrl' | 'signedOutTokenStore'>;

const tokensSchema = array(string().required()).required();

/**
 * Ends the session of `token` on the server, which also stops its push notifications. The token is stored until
 * the server has answered, so that signing out works offline.
 */
export async function revokeSession(dependencies: RevocationDependencies, token: string): Promise<void> {
  const store = dependencies.signedOutTokenStore;
  await writeTokens(store, [...(await readTokens(store)), token]);
  await sendRevocation(dependencies, token);
}

/** Repeats the unanswered revocations at launch, on reconnect and on foreground. */
export function useRevocationRetries(): void {
  const dependencies = useDependencies();
  useEffect(
    () => subscribeToRetryTriggers(dependencies.connectivity, () => void retryRevocations(dependencies)),
    [dependencies],
  );
}

async function retryRevocations(dependencies: RevocationDependencies): Promise<void> {
  for (const token of await readTokens(dependencies.signedOutTokenStore)) {
    await sendRevocation(dependencies, token);
  }
}

async function sendRevocation(
  { apiUrl, signedOutTokenStore }: RevocationDependencies,
  token: string,
): Promise<void> {
  const hasSessionEnded = await createApiClient({ apiUrl, token })
    .callEndpoint('deleteSession', {})
    .then(
      () => true,
      (error: unknown) => hasErrorCode(error, 'unauthenticated'),
    );
  if (!hasSessionEnded) return;
  const otherTokens = (await readTokens(signedOutTokenStore)).filter((storedToken) => storedToken !== token);
  await writeTokens(signedOutTokenStore, otherTokens);
}

async function readTokens(store: TokenStore): Promise<string[]> {
  return parseStoredJson(await store.readToken(), tokensSchema) ?? [];
}

function writeTokens(store: TokenStore, tokens: string[]): Promise<void> {
  return tokens.length === 0 ? store.deleteToken() : store.writeToken(JSON.stringify(tokens));
}
