import {
  addDays,
  getDaysBetween,
  getWeekRange,
  isDateInRange,
  listDates,
  type ChallengeHistory,
  type ChallengeMark,
  type LocalDate,
} from '@food-journal/core';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../format/use-formatter.ts';
import { Button } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { DISABLED_OPACITY, radius, sizes, useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { ChartLabel } from '../insights/chart-label.tsx';
import { MARK_LABELS } from './templates.ts';

const INITIAL_WEEK_COUNT = 4;
const PAGE_WEEK_COUNT = 8;
const CELL_INSET = 3;

export interface ChallengeHistoryProps {
  challenge: ChallengeHistory;
  /** The current date of the challenge's owner. */
  today: LocalDate;
  onOpenDay: (localDate: LocalDate) => void;
}

/** The latest weeks of a challenge, one row each from Monday to Sunday. */
export function HistoryGrid({ challenge, today, onOpenDay }: ChallengeHistoryProps) {
  const { formatDate } = useFormatter();
  const [maxWeekCount, setMaxWeekCount] = useState(INITIAL_WEEK_COUNT);

  const neutralLabel = challenge.waterGoalMl === null ? 'Not marked' : 'Amount not reached';
  const range = { from: challenge.startedOn, to: challenge.endedOn ?? today };
  const lastWeek = getWeekRange(range.to);
  const totalWeekCount = getDaysBetween(getWeekRange(range.from).from, lastWeek.from) / 7 + 1;
  const weekCount = Math.min(totalWeekCount, maxWeekCount);
  const weeks = Array.from({ length: weekCount }, (_, index) =>
    getWeekRange(addDays(lastWeek.from, 7 * (index + 1 - weekCount))),
  );

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.row}>
        {listDates(lastWeek).map((localDate) => (
          <ChartLabel key={localDate} text={formatDate(localDate, 'weekdayInitial')} style={styles.weekday} />
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week.from} style={styles.row}>
          {listDates(week).map((localDate) =>
            isDateInRange(localDate, range) ? (
              <DayCell
                key={localDate}
                localDate={localDate}
                mark={challenge.days[localDate]}
                neutralLabel={neutralLabel}
                isToday={localDate === today}
                onPress={() => onOpenDay(localDate)}
              />
            ) : (
              <InactiveCell key={localDate} />
            ),
          )}
        </View>
      ))}
      {totalWeekCount > weekCount && (
        <Button
          label="Show earlier weeks"
          variant="plain"
          size="small"
          onPress={() => setMaxWeekCount(maxWeekCount + PAGE_WEEK_COUNT)}
        />
      )}
    </View>
  );
}

interface DayCellProps {
  localDate: LocalDate;
  mark: ChallengeMark | undefined;
  /** Describes a day that is neither on nor off track. */
  neutralLabel: string;
  isToday: boolean;
  onPress: () => void;
}

function DayCell({ localDate, mark, neutralLabel, isToday, onPress }: DayCellProps) {
  const colors = useColors();
  const { formatDate } = useFormatter();
  const label = `${formatDate(localDate, 'weekdayDayMonth')}: ${mark ? MARK_LABELS[mark] : neutralLabel}`;
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.touchTarget}>
      <View
        style={[
          styles.cell,
          { backgroundColor: mark === 'on' ? colors.accent : colors.surfaceMuted },
          isToday && [styles.todayCell, { borderColor: colors.accent }],
          isToday && mark === undefined && { backgroundColor: colors.surface },
        ]}
      >
        {mark === 'on' && <Icon icon={Check} size="sm" color="onAccent" />}
        {mark === 'off' && <Icon icon={Minus} size="sm" color="textSecondary" />}
        {mark === undefined && <ChartLabel text={String(new Date(localDate).getUTCDate())} />}
      </View>
    </Touchable>
  );
}

function InactiveCell() {
  const colors = useColors();
  return (
    <View style={styles.touchTarget}>
      <View style={[styles.cell, { backgroundColor: colors.surfaceMuted, opacity: DISABLED_OPACITY }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -CELL_INSET, marginBottom: -CELL_INSET },
  row: { flexDirection: 'row' },
  weekday: { flex: 1, marginBottom: CELL_INSET },
  touchTarget: { flex: 1, height: sizes.touchTarget, padding: CELL_INSET },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.small },
  todayCell: { borderWidth: 2 },
});
