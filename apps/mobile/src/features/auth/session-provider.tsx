import type { Session } from '@food-journal/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { object, string } from 'yup';
import { createQueryClient } from '../../api/query-client.ts';
import { useDependencies } from '../../dependencies/app-dependencies.ts';
import { parseStoredJson } from '../../storage/parse-stored-json.ts';

const sessionSchema = object({ token: string().required(), userId: string().required() });

interface SessionState {
  session: Session | null;
  /** Whether the server, rather than the user, ended the last session. */
  hasExpired: boolean;
}

export interface SessionContextValue extends SessionState {
  startSession: (session: Session) => Promise<void>;
  /** Deletes the token. The account's data stays on the phone. */
  endSession: (options: { hasExpired: boolean }) => Promise<void>;
}

const SessionContext = createContext<SessionContextValue | null>(null);

export function useSession(): SessionContextValue {
  const value = use(SessionContext);
  if (value === null) throw new Error('useSession requires a SessionProvider');
  return value;
}

/** Renders `children` once the stored session has been read. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const { tokenStore } = useDependencies();
  const [signedOutQueryClient] = useState(createQueryClient);
  const [state, setState] = useState<SessionState | null>(null);

  useEffect(() => {
    tokenStore.readToken().then(
      (text) => setState({ session: parseStoredJson(text, sessionSchema), hasExpired: false }),
      // Signing in again replaces a token that the keystore can no longer decrypt.
      () => setState({ session: null, hasExpired: true }),
    );
  }, [tokenStore]);

  async function startSession({ token, userId }: Session) {
    await tokenStore.writeToken(JSON.stringify({ token, userId }));
    setState({ session: { token, userId }, hasExpired: false });
  }

  async function endSession({ hasExpired }: { hasExpired: boolean }) {
    setState({ session: null, hasExpired });
    await tokenStore.deleteToken();
  }

  if (state === null) return null;
  return (
    <SessionContext value={{ ...state, startSession, endSession }}>
      <QueryClientProvider client={signedOutQueryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
