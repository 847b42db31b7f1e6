import type { DateRange } from '@food-journal/core';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../account/scope/account-provider.tsx';
import { DERIVED_FROM_JOURNAL_KEY } from '../data/journal-cache.ts';

export function useCalendarMonthQuery(month: DateRange) {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...DERIVED_FROM_JOURNAL_KEY, 'calendar', month.from],
    queryFn: () => api.callEndpoint('getCalendarMonth', { date: month.from }),
  });
}
