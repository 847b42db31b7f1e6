import { getWeekRange, type CoachFeedback, type LocalDate } from '@food-journal/core';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../account/scope/account-provider.tsx';
import { CLIENT_FEEDBACK_KEY, OWN_FEEDBACK_KEY } from '../data/query-keys.ts';
import { useCoachLinksQuery } from '../link/queries.ts';

const EMPTY_FEEDBACK: CoachFeedback = { comments: [], reactions: [] };

/** The feedback on the week of `localDate`, in the user's own journal or in that of `clientId`. */
export function useCoachFeedback(localDate: LocalDate, clientId?: string): CoachFeedback {
  const { api, userId } = useAccount();
  const hasHadCoach = Boolean(useCoachLinksQuery().data?.length);
  const week = getWeekRange(localDate);
  const { data } = useQuery({
    queryKey: clientId === undefined ? [...OWN_FEEDBACK_KEY, week] : [...CLIENT_FEEDBACK_KEY, clientId, week],
    queryFn: () => api.callEndpoint('getCoachFeedback', { userId: clientId ?? userId, ...week }),
    enabled: clientId !== undefined || hasHadCoach,
  });
  return data ?? EMPTY_FEEDBACK;
}
