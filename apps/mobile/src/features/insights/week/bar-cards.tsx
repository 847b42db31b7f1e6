import { computeAverage, convertVolumeFromMl, listMetricValues, type DailySummary } from '@food-journal/core';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatDuration } from '../../../format/text.ts';
import { useFormatter } from '../../../format/use-formatter.ts';
import { radius, spacing, useColors } from '../../../ui/theme.ts';
import { useProfile } from '../../account/use-profile.ts';
import { ChartLabel } from '../chart-label.tsx';
import { WeekChartCard, type WeekChartProps } from './week-chart-card.tsx';

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 4;
const BAR_OPACITY = 0.82;

export function SleepCard(props: WeekChartProps) {
  const { formatNumber } = useFormatter();
  return (
    <BarCard
      {...props}
      entryType="sleep"
      metric="sleepMinutes"
      title="Sleep · hours"
      dayNoun="night"
      minScale={8 * 60}
      formatValue={formatDuration}
      formatBarLabel={(sleepMinutes) => formatNumber(sleepMinutes / 60, 1)}
    />
  );
}

export function WaterCard(props: WeekChartProps) {
  const { formatNumber, formatVolumeTotal } = useFormatter();
  const { volumeUnit } = useProfile();
  return (
    <BarCard
      {...props}
      entryType="water"
      metric="waterMl"
      title={volumeUnit === 'ml' ? 'Water · litres' : 'Water · fl oz'}
      dayNoun="day"
      minScale={1500}
      formatValue={(waterMl) => formatVolumeTotal(waterMl, volumeUnit)}
      formatBarLabel={(waterMl) =>
        volumeUnit === 'ml'
          ? formatNumber(waterMl / 1000, 1)
          : formatNumber(convertVolumeFromMl(waterMl, volumeUnit))
      }
    />
  );
}

interface BarCardProps extends WeekChartProps {
  entryType: 'sleep' | 'water';
  metric: 'sleepMinutes' | 'waterMl';
  title: string;
  dayNoun: string;
  /** The smallest value of a full-height bar, so that one small value does not fill the chart. */
  minScale: number;
  formatValue: (value: number) => string;
  formatBarLabel: (value: number) => string;
}

function BarCard({ metric, dayNoun, minScale, formatValue, formatBarLabel, ...cardProps }: BarCardProps) {
  const colors = useColors();
  const average = computeAverage(cardProps.days, metric);
  const scale = Math.max(minScale, ...listMetricValues(cardProps.days, metric));

  function describeDay(day: DailySummary): string {
    const value = day[metric];
    return value === undefined ? '' : formatValue(value);
  }

  function renderBar(value: number | undefined) {
    if (value === undefined) return <View style={[styles.bar, { backgroundColor: colors.border }]} />;
    const height = (value / scale) * MAX_BAR_HEIGHT;
    return (
      <>
        <ChartLabel text={formatBarLabel(value)} />
        <View style={[styles.bar, { height, backgroundColor: colors[cardProps.entryType] }]} />
      </>
    );
  }

  return (
    <WeekChartCard
      {...cardProps}
      summary={
        average
          ? `${formatValue(average.mean)} avg · ${formatCount(average.dayCount, dayNoun)}`
          : 'Nothing logged'
      }
      describeDay={describeDay}
      renderColumn={(day) => <View style={styles.column}>{renderBar(day[metric])}</View>}
    />
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  bar: { width: '60%', minHeight: MIN_BAR_HEIGHT, borderRadius: radius.small, opacity: BAR_OPACITY },
});
