import {
  computeChallengeProgress,
  getDaysBetween,
  isChallengeActive,
  type ChallengeHistory,
} from '@food-journal/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../format/text.ts';
import { useFormatter } from '../../format/use-formatter.ts';
import { Card } from '../../ui/card.tsx';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/theme.ts';
import { useHasLargeText } from '../../ui/use-has-large-text.ts';
import { useProfile } from '../account/use-profile.ts';
import { useCurrentDate } from '../journal/data/use-current-date.ts';
import { FigureRow } from '../insights/figure-row.tsx';
import { HistoryGrid, type ChallengeHistoryProps } from './history-grid.tsx';
import { TEMPLATE_APPEARANCES } from './templates.ts';

interface ChallengeCardProps extends ChallengeHistoryProps {
  /** A control at the end of the header. */
  menu?: ReactNode;
  footer?: ReactNode;
}

export function ChallengeCard({ challenge, today, menu, footer, onOpenDay }: ChallengeCardProps) {
  const subtitle = useChallengeSubtitle(challenge);
  const hasLargeText = useHasLargeText();
  const { icon, tone } = TEMPLATE_APPEARANCES[challenge.template];
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {!hasLargeText && <IconCircle icon={icon} tone={tone} />}
        <View style={styles.titles}>
          <Text variant="bodyStrong" role="heading">
            {challenge.title}
          </Text>
          <Text variant="label" color="textSecondary">
            {subtitle}
          </Text>
        </View>
        {menu}
      </View>
      <ChallengeDetails challenge={challenge} today={today} onOpenDay={onOpenDay} />
      {footer}
    </Card>
  );
}

/** The figures and the history grid. */
export function ChallengeDetails({ challenge, today, onOpenDay }: ChallengeHistoryProps) {
  const progress = computeChallengeProgress(challenge.days, today);
  const currentStreak = { value: String(progress.currentStreakDayCount), label: 'day streak' };
  const totals = [
    {
      value: String(progress.onTrackDayCount),
      label: progress.onTrackDayCount === 1 ? 'day on track' : 'days on track',
    },
    { value: String(progress.longestStreakDayCount), label: 'longest streak' },
  ];
  return (
    <>
      <FigureRow figures={isChallengeActive(challenge) ? [currentStreak, ...totals] : totals} />
      <HistoryGrid challenge={challenge} today={today} onOpenDay={onOpenDay} />
    </>
  );
}

/** Returns "Since 21 December" or the range of an ended challenge, after the amount of a water goal. */
export function useChallengeSubtitle({ startedOn, endedOn, waterGoalMl }: ChallengeHistory): string {
  const { formatDate, formatDateRange, formatVolumeTotal } = useFormatter();
  const { volumeUnit } = useProfile();
  const today = useCurrentDate();
  const isOlderThanYear = getDaysBetween(startedOn, today) >= 365;
  return joinDetails([
    waterGoalMl !== null && `${formatVolumeTotal(waterGoalMl, volumeUnit)} a day`,
    endedOn === null
      ? `Since ${formatDate(startedOn, isOlderThanYear ? 'dayMonthYear' : 'dayMonth')}`
      : formatDateRange({ from: startedOn, to: endedOn }, today),
  ]);
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  titles: { flex: 1 },
});
