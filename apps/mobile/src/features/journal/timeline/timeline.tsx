import { memo, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLocale } from '../../../format/locale-provider.tsx';
import { useFormatter } from '../../../format/use-formatter.ts';
import { Text } from '../../../ui/text.tsx';
import { radius, spacing, useColors } from '../../../ui/theme.ts';
import { useHasLargeText } from '../../../ui/use-has-large-text.ts';
import { formatJournalTime } from '../describe-entry.ts';
import type { JournalEntry } from '../data/apply-pending-mutations.ts';
import { EntryCard, type EntryCardOptions } from './entry-card.tsx';
import { groupTimelineRows } from './group-timeline-rows.ts';
import { WaterGroupCard } from './water-group-card.tsx';

// About as many rows as fit below the tiles and the glucose card.
const INITIAL_ROW_COUNT = 3;

/** The width of "20:00" and of "10:00 PM" in the caption style, with the gap to the card. */
export function useTimeColumnWidth(): number {
  const { uses24HourClock } = useLocale();
  const { fontScale } = useWindowDimensions();
  return (uses24HourClock ? 46 : 64) * fontScale;
}

interface TimelineProps extends EntryCardOptions {
  /** The entries of one day, in any order. */
  entries: readonly JournalEntry[];
  /** A hidden timeline keeps only its first rows, so that showing it lays out one screenful. */
  isHidden?: boolean;
  /** The row of each of these entries is labelled "New". */
  newEntryIds?: readonly string[];
}

/** When it appears, it renders the first rows at once and the others in an interruptible render. */
export function Timeline({ entries, isHidden = false, newEntryIds, ...cardOptions }: TimelineProps) {
  const maxRowCount = useDeferredValue(isHidden ? INITIAL_ROW_COUNT : Infinity, INITIAL_ROW_COUNT);
  const rows = groupTimelineRows(entries).slice(0, maxRowCount);
  return (
    <View role="list" aria-label="Timeline" style={styles.timeline}>
      {rows.map((row, rowIndex) => {
        const isNew = row.some(({ id }) => newEntryIds?.includes(id));
        const isLast = rowIndex === rows.length - 1;
        if (row.length === 1) {
          return <EntryRow key={row[0].id} entry={row[0]} isNew={isNew} isLast={isLast} {...cardOptions} />;
        }
        // The oldest entry is the key, so that a group stays mounted and expanded when water is added to it.
        return (
          <Row key={row.at(-1)?.id} newestEntry={row[0]} isNew={isNew} isLast={isLast}>
            <WaterGroupCard entries={row} {...cardOptions} />
          </Row>
        );
      })}
    </View>
  );
}

interface EntryRowProps extends EntryCardOptions, Pick<RowProps, 'isNew' | 'isLast'> {
  entry: JournalEntry;
}

// React Compiler does not memoise the elements of a list one by one.
const EntryRow = memo(function EntryRow({ isNew, isLast, ...cardProps }: EntryRowProps) {
  return (
    <Row newestEntry={cardProps.entry} isNew={isNew} isLast={isLast}>
      <EntryCard {...cardProps} />
    </Row>
  );
});

interface RowProps {
  newestEntry: JournalEntry;
  isNew: boolean;
  isLast: boolean;
  children: ReactNode;
}

function Row({ newestEntry, isNew, isLast, children }: RowProps) {
  const colors = useColors();
  const formatter = useFormatter();
  const hasLargeText = useHasLargeText();
  const timeColumnWidth = useTimeColumnWidth();
  return (
    <View role="listitem" style={hasLargeText ? styles.stackedRow : styles.row}>
      <View style={!hasLargeText && [styles.timeColumn, { width: timeColumnWidth }]}>
        <Text variant="captionStrong" color="textSecondary">
          {formatJournalTime(newestEntry, formatter)}
          {isNew && (
            <Text variant="captionStrong" color="accent">
              {hasLargeText ? ' · New' : '\nNew'}
            </Text>
          )}
        </Text>
        {!hasLargeText && !isLast && <View style={[styles.line, { backgroundColor: colors.border }]} />}
      </View>
      <View style={!hasLargeText && styles.card}>{children}</View>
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
