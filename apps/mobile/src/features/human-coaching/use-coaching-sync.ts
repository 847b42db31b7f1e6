import { useEffect, useRef } from 'react';
import { useAccount } from '../account/scope/account-provider.tsx';
import { CLIENTS_KEY, OWN_FEEDBACK_KEY } from './data/query-keys.ts';
import { refetchAfterLinkChange, useActiveCoachLink } from './link/queries.ts';
import { useAppIconBadge, usePushRegistration } from './push/queries.ts';
import { useUnreadMessageCount } from './thread/queries.ts';

/** Keeps the app in step with what the other side of a link does. Mount it once per account. */
export function useCoachingSync(): void {
  const { queryClient } = useAccount();
  const activeLinkId = useActiveCoachLink()?.id;
  const previousLinkIdRef = useRef(activeLinkId);
  const unreadCount = useUnreadMessageCount();
  usePushRegistration();
  useAppIconBadge(unreadCount);

  useEffect(() => {
    if (previousLinkIdRef.current === activeLinkId) return;
    previousLinkIdRef.current = activeLinkId;
    void refetchAfterLinkChange(queryClient);
  }, [activeLinkId, queryClient]);

  useEffect(() => {
    if (unreadCount === 0) return;
    // An unread message reorders a coach's list, and can be a comment on one of a client's entries.
    void queryClient.invalidateQueries({ queryKey: CLIENTS_KEY });
    void queryClient.invalidateQueries({ queryKey: OWN_FEEDBACK_KEY });
  }, [unreadCount, queryClient]);
}
