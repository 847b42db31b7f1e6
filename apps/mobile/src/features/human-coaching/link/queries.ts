import { MINUTE_MS, type CoachLink, type EndpointInput } from '@food-journal/core';
import { useMutation, useQuery, type QueryClient } from '@tanstack/react-query';
import { PROFILE_QUERY_KEY } from '../../account/profile-cache.ts';
import { useAccount } from '../../account/scope/account-provider.tsx';
import { useProfile } from '../../account/use-profile.ts';
import { ENTITLEMENT_QUERY_KEY } from '../../billing/queries.ts';
import { CLIENTS_KEY, COACH_LINKS_KEY, UNREAD_COUNT_KEY } from '../data/query-keys.ts';

function findActiveLink(links: CoachLink[] = []): CoachLink | undefined {
  return links.find((link) => link.status === 'active');
}

/** The role and the plan derive from the link, so the layouts must not read them from before a change. */
export async function refetchAfterLinkChange(queryClient: QueryClient): Promise<void> {
  const queryKeys = [
    COACH_LINKS_KEY,
    PROFILE_QUERY_KEY,
    ENTITLEMENT_QUERY_KEY,
    CLIENTS_KEY,
    UNREAD_COUNT_KEY,
  ];
  await Promise.all(
    queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey, refetchType: 'all' })),
  );
}

/**
 * The user's links to coaches: the active one first, then the ended ones. The signed-in layout waits for the
 * first result, because a linked user's photo meal must be saved as private.
 */
export function useCoachLinksQuery() {
  const { api } = useAccount();
  return useQuery({
    queryKey: COACH_LINKS_KEY,
    queryFn: async () => (await api.callEndpoint('listCoachLinks', {})).links,
    // The coach can end the link at any time.
    refetchInterval: (query) => (findActiveLink(query.state.data) ? MINUTE_MS : false),
  });
}

export function useActiveCoachLink(): CoachLink | undefined {
  return findActiveLink(useCoachLinksQuery().data);
}

/** Whether the user is a coach or has one. */
export function useHasCoaching(): boolean {
  const activeLink = useActiveCoachLink();
  return useProfile().role === 'coach' || activeLink !== undefined;
}

export function useCreateCoachLink() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (input: EndpointInput<'createCoachLink'>) => api.callEndpoint('createCoachLink', input),
    onSuccess: () => refetchAfterLinkChange(queryClient),
  });
}

export function useEndCoachLink() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (linkId: string) => api.callEndpoint('endCoachLink', { linkId }),
    onSuccess: () => void refetchAfterLinkChange(queryClient),
  });
}
