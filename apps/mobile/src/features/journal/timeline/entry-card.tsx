import type { Entry, MealEntry, VolumeUnit } from '@food-journal/core';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../format/use-formatter.ts';
import { Badge } from '../../../ui/badge.tsx';
import { Card } from '../../../ui/card.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { describeEntry } from '../describe-entry.ts';
import { EntryIcon } from '../entry-icon.tsx';
import type { TimelineRow } from './group-timeline-rows.ts';
import { MealCardContent } from './meal-card-content.tsx';
import { SummaryRow } from './summary-row.tsx';
import { SyncBadge } from './sync-badge.tsx';
import type { JournalEntry } from '../data/apply-pending-mutations.ts';

export interface EntryCardOptions {
  volumeUnit: VolumeUnit;
  showMacros: boolean;
  /** Without it the cards are read-only. */
  onOpenEntry?: (entry: Entry) => void;
  /** Renders `Badge`s before a meal's own. */
  renderMealBadges?: (meal: MealEntry) => ReactNode;
  /** Renders controls beside the title of a read-only card that is not a meal's. */
  renderAccessory?: (entries: TimelineRow<Entry>) => ReactNode;
  /** Renders content at the bottom of a row's card, outside its touch target and without padding. */
  renderFooter?: (entries: TimelineRow<Entry>) => ReactNode;
}

export function EntryCard({ entry, ...options }: EntryCardOptions & { entry: JournalEntry }) {
  const { volumeUnit, showMacros, onOpenEntry, renderMealBadges, renderAccessory, renderFooter } = options;
  const content =
    entry.type === 'meal' ? (
      <MealCardContent
        meal={entry}
        showMacros={showMacros}
        isReadOnly={onOpenEntry === undefined}
        badges={renderMealBadges?.(entry)}
      />
    ) : (
      <EntrySummary
        entry={entry}
        volumeUnit={volumeUnit}
        isReadOnly={onOpenEntry === undefined}
        accessory={renderAccessory?.([entry])}
      />
    );
  return (
    <Card hasPadding={false}>
      {onOpenEntry ? <Touchable onPress={() => onOpenEntry(entry)}>{content}</Touchable> : content}
      {renderFooter?.([entry])}
    </Card>
  );
}

interface EntrySummaryProps {
  entry: JournalEntry;
  volumeUnit: VolumeUnit;
  isReadOnly: boolean;
  accessory: ReactNode;
}

function EntrySummary({ entry, volumeUnit, isReadOnly, accessory }: EntrySummaryProps) {
  const formatter = useFormatter();
  return (
    <View style={styles.summary}>
      <SummaryRow
        icon={<EntryIcon entry={entry} />}
        accessory={accessory}
        {...describeEntry(entry, formatter, volumeUnit)}
      >
        {entry.type === 'mood' && entry.isPrivate && <Badge icon={Lock} label="Private" />}
        <SyncBadge entries={[entry]} />
      </SummaryRow>
      {entry.type === 'mood' && entry.note ? (
        <Text variant="label" numberOfLines={isReadOnly ? undefined : 3}>
          {entry.note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.md },
});
