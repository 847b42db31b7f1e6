import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { useFormatter } from '../../../format/use-formatter.ts';
import { Text } from '../../../ui/text.tsx';
import { radius, spacing, useColors } from '../../../ui/theme.ts';
import { useHasLargeText } from '../../../ui/use-has-large-text.ts';
import { formatJournalTime } from '../describe-entry.ts';
import { EntryCard, type EntryCardOptions } from './entry-card.tsx';
import { groupTimelineRows } from './group-timeline-rows.ts';
import type { JournalEntry } from '../data/apply-pending-mutations.ts';
import { WaterGroupCard } from './water-group-card.tsx';

/** The width of "20:00" and of "10:00 PM" in the caption style, with the gap to the card. */
export function useTimeColumnWidth(): number {
  const { getDeviceLocale } = useDependencies();
  const { fontScale } = useWindowDimensions();
  return (getDeviceLocale().uses24HourClock ? 46 : 64) * fontScale;
}

interface TimelineProps extends EntryCardOptions {
  /** The entries of one day, in any order. */
  entries: readonly JournalEntry[];
}

export function Timeline({ entries, ...cardOptions }: TimelineProps) {
  const colors = useColors();
  const formatter = useFormatter();
  const hasLargeText = useHasLargeText();
  const timeColumnWidth = useTimeColumnWidth();

  return (
    <View role="list" aria-label="Timeline" style={styles.timeline}>
      {groupTimelineRows(entries).map((row) => {
        const [newestEntry] = row;
        return (
          <View key={newestEntry.id} role="listitem" style={hasLargeText ? styles.stackedRow : styles.row}>
            <View style={!hasLargeText && [styles.timeColumn, { width: timeColumnWidth }]}>
              <Text variant="captionStrong" color="textSecondary">
                {formatJournalTime(newestEntry, formatter)}
              </Text>
              {!hasLargeText && <View style={[styles.line, { backgroundColor: colors.border }]} />}
            </View>
            <View style={!hasLargeText && styles.card}>
              {row.length > 1 ? (
                <WaterGroupCard entries={row} {...cardOptions} />
              ) : (
                <EntryCard entry={newestEntry} {...cardOptions} />
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: spacing.md },
  row: { flexDirection: 'row' },
  stackedRow: { gap: spacing.xs },
  timeColumn: { gap: spacing.sm, paddingTop: spacing.md },
  line: { flex: 1, width: 2, marginLeft: spacing.md, marginBottom: -spacing.lg, borderRadius: radius.full },
  card: { flex: 1 },
});
