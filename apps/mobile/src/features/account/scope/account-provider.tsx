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
import { openAccountScope, type AccountScope } from './account-scope.ts';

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
  const [scope, setScope] = useState<AccountScope | null>(null);
  const [openError, setOpenError] = useState<Error | null>(null);
  const expireSession = useEffectEvent(() => endSession({ hasExpired: true }));

  useEffect(() => {
    let isMounted = true;
    // A late 401 for this session must not end the session that replaced it.
    const opening = openAccountScope(dependencies, session, () => {
      if (isMounted) void expireSession();
    });
    opening.then(setScope, (cause: unknown) =>
      setOpenError(new Error('Cannot read the account storage', { cause })),
    );
    return () => {
      isMounted = false;
      opening.then((openedScope) => openedScope.close(), setOpenError);
    };
  }, [dependencies, session]);

  if (openError !== null) throw openError;
  return scope;
}
