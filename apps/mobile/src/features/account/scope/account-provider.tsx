import type { Session } from '@food-journal/core';
import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { subscribeToRetryTriggers } from '../../../dependencies/retry-triggers.ts';
import type { Mutation } from '../../../outbox/mutation.ts';
import { useSession } from '../../auth/session-provider.tsx';
import { hasPendingDeletion } from '../data/pending-deletion.ts';
import { openAccountScope, type AccountScope } from './account-scope.ts';
import { useCompleteDeletion } from './use-erase-local-account.ts';

const AccountContext = createContext<AccountScope | null>(null);

export function useAccount(): AccountScope {
  const scope = use(AccountContext);
  if (scope === null) throw new Error('useAccount requires an AccountProvider');
  return scope;
}

/** The account's unsent and rejected mutations, oldest first. */
export function useQueuedMutations(): readonly Mutation[] {
  const { outbox } = useAccount();
  return useSyncExternalStore(outbox.subscribe, outbox.getMutations);
}

/** Renders `children` while a session exists, once its cache and outbox are restored. */
export function AccountProvider({ children }: { children: ReactNode }) {
  const { session } = useSession();
  if (session === null) return null;
  return (
    <SessionScope key={session.token} session={session}>
      {children}
    </SessionScope>
  );
}

function SessionScope({ session, children }: { session: Session; children: ReactNode }) {
  const scope = useAccountScope(session);
  const { connectivity } = useDependencies();

  useEffect(
    () => subscribeToRetryTriggers(connectivity, () => scope?.outbox.retryNow()),
    [connectivity, scope],
  );

  if (scope === null) return null;
  return (
    <AccountContext value={scope}>
      <QueryClientProvider client={scope.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

function useAccountScope(session: Session): AccountScope | null {
  const dependencies = useDependencies();
  const { endSession } = useSession();
  const completeDeletion = useCompleteDeletion();
  const [scope, setScope] = useState<AccountScope | null>(null);
  const [openError, setOpenError] = useState<Error | null>(null);

  const handleUnauthenticated = useEffectEvent(async (openedScope: AccountScope) => {
    if (await hasPendingDeletion(openedScope)) await completeDeletion(openedScope);
    else await endSession({ hasExpired: true });
  });

  useEffect(() => {
    let hasSessionEnded = false;
    // Only the first 401 counts, and a late one must not end the session that replaced this one.
    const opening = openAccountScope(dependencies, session, () => {
      if (hasSessionEnded) return;
      hasSessionEnded = true;
      void opening.then((openedScope) => handleUnauthenticated(openedScope));
    });
    opening.then(setScope, (cause: unknown) =>
      setOpenError(new Error('Cannot read the account storage', { cause })),
    );
    return () => {
      hasSessionEnded = true;
      opening.then((openedScope) => openedScope.close(), setOpenError);
    };
  }, [dependencies, session]);

  if (openError !== null) throw openError;
  return scope;
}
