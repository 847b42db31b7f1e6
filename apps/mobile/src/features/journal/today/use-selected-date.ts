import type { LocalDate } from '@food-journal/core';
import { useNavigation } from 'expo-router';
import type { BottomTabNavigationProp } from 'expo-router/js-tabs';
import { useRoute, type ParamListBase } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useCurrentDate } from '../data/use-current-date.ts';
import { usePastDateParam } from '../use-past-date-param.ts';

interface DateSelection {
  pastDate: LocalDate | undefined;
  /** Each navigation to Today replaces the route's `params` object, which ends the selection. */
  routeParams: object | undefined;
}

/**
 * The date that Today shows: the user's selection, and otherwise the route's `date` parameter.
 * The selection is component state, because a change of a route parameter renders every navigator again.
 */
export function useSelectedDate() {
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  const routeParams = useRoute().params;
  const currentDate = useCurrentDate();
  const pastDateParam = usePastDateParam();
  const [selection, setSelection] = useState<DateSelection | null>(null);
  const pastDate = selection && selection.routeParams === routeParams ? selection.pastDate : pastDateParam;

  useEffect(
    () => navigation.addListener('tabPress', () => setSelection({ pastDate: undefined, routeParams })),
    [navigation, routeParams],
  );

  function selectDate(date: LocalDate) {
    // Without a `pastDate` the screen follows the current date past midnight.
    setSelection({ pastDate: date === currentDate ? undefined : date, routeParams });
  }

  return { date: pastDate ?? currentDate, pastDate, currentDate, selectDate };
}
