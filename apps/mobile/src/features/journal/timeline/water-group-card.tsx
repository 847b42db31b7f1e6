import { computeDayTotals } from '@food-journal/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../format/use-formatter.ts';
import { Card } from '../../../ui/card.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { ListRow } from '../../../ui/list.tsx';
import { spacing, useColors } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { describeEntry, formatJournalTime } from '../describe-entry.ts';
import { EntryIcon } from '../entry-icon.tsx';
import type { EntryCardOptions } from './entry-card.tsx';
import type { TimelineRow } from './group-timeline-rows.ts';
import { SummaryRow } from './summary-row.tsx';
import { SyncBadge } from './sync-badge.tsx';
import type { JournalEntry } from '../data/apply-pending-mutations.ts';

interface WaterGroupCardProps extends EntryCardOptions {
  entries: TimelineRow<JournalEntry>;
}

/** The total of consecutive water entries, which expands to list them. */
export function WaterGroupCard({ entries, ...options }: WaterGroupCardProps) {
  const { volumeUnit, onOpenEntry, renderAccessory, renderFooter } = options;
  const colors = useColors();
  const formatter = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const totalMl = computeDayTotals(entries).waterMl ?? 0;

  return (
    <Card hasPadding={false}>
      <View style={styles.header}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <View style={styles.summary}>
            <SummaryRow
              icon={<EntryIcon entry={entries[0]} />}
              title={formatter.formatVolumeTotal(totalMl, volumeUnit)}
              subtitle={`${entries.length} drinks`}
            >
              {!isExpanded && <SyncBadge entries={entries} />}
            </SummaryRow>
          </View>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />
        </Touchable>
        {renderAccessory?.(entries)}
      </View>
      {isExpanded &&
        entries.map((entry) => (
          <View key={entry.id} style={[styles.entry, { borderColor: colors.border }]}>
            <ListRow
              title={describeEntry(entry, formatter, volumeUnit).title}
              value={formatJournalTime(entry, formatter)}
              trailing={<SyncBadge entries={[entry]} />}
              onPress={onOpenEntry && (() => onOpenEntry(entry))}
            />
          </View>
        ))}
      {renderFooter?.(entries)}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: spacing.md },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    paddingRight: 0,
  },
  summary: { flex: 1 },
  entry: { marginHorizontal: spacing.lg, borderTopWidth: 1 },
});
