import type { Entry } from '@food-journal/core';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../format/text.ts';
import { useFormatter } from '../../../format/use-formatter.ts';
import { TouchableCard } from '../../../ui/card.tsx';
import { Text } from '../../../ui/text.tsx';
import { radius, spacing } from '../../../ui/theme.ts';
import { useHasLargeText } from '../../../ui/use-has-large-text.ts';
import { useProfile } from '../../account/use-profile.ts';
import { useCurrentDate } from '../data/use-current-date.ts';
import { describeEntry, formatJournalTime } from '../describe-entry.ts';
import { EntryIcon } from '../entry-icon.tsx';
import { MealPhoto } from '../meal-photo.tsx';

const PICTURE_SIZE = 68;
export const RESULT_HEIGHT = PICTURE_SIZE + 2 * spacing.md;

export function SearchResultCard({ entry, onPress }: { entry: Entry; onPress: () => void }) {
  const formatter = useFormatter();
  const currentDate = useCurrentDate();
  const hasLargeText = useHasLargeText();
  const { title, subtitle } = describeEntry(entry, formatter, useProfile().volumeUnit);
  const details = joinDetails([subtitle, 'note' in entry && entry.note]);
  const isThisYear = entry.localDate.startsWith(currentDate.slice(0, 4));
  const date = formatter.formatRelativeDate(
    entry.localDate,
    currentDate,
    isThisYear ? 'shortWeekdayDayMonth' : 'dayMonthYear',
  );

  return (
    <TouchableCard
      hasPadding={false}
      onPress={onPress}
      style={[styles.card, !hasLargeText && styles.inlineCard]}
    >
      {entry.type === 'meal' ? (
        <MealPhoto meal={entry} size="thumbnail" style={styles.picture} />
      ) : (
        <View style={styles.picture}>
          <EntryIcon entry={entry} />
        </View>
      )}
      <View style={!hasLargeText && styles.inlineTexts}>
        <Text variant="caption" color="textSecondary">
          {joinDetails([date, formatJournalTime(entry, formatter)])}
        </Text>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {details !== '' && (
          <Text variant="label" color="textSecondary" numberOfLines={2}>
            {details}
          </Text>
        )}
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md, padding: spacing.md },
  inlineCard: { flexDirection: 'row', alignItems: 'center' },
  picture: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
  inlineTexts: { flex: 1 },
});
