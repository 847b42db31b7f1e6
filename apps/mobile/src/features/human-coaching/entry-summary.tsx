import type { Entry } from '@food-journal/core';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../format/text.ts';
import { useFormatter } from '../../format/use-formatter.ts';
import { Text } from '../../ui/text.tsx';
import { radius, sizes, spacing, useColors } from '../../ui/theme.ts';
import { useProfile } from '../account/use-profile.ts';
import { describeEntry, formatJournalTime } from '../journal/describe-entry.ts';
import { EntryIcon } from '../journal/entry-icon.tsx';
import { hasPhoto, MealPhoto } from '../journal/meal-photo.tsx';

/** The entry that a comment refers to. */
export function EntrySummary({ entry }: { entry: Entry }) {
  const colors = useColors();
  const formatter = useFormatter();
  const { title } = describeEntry(entry, formatter, useProfile().volumeUnit);
  const time = joinDetails([
    formatter.formatDate(entry.localDate, 'shortWeekdayDayMonth'),
    formatJournalTime(entry, formatter),
  ]);

  return (
    <View style={[styles.card, { backgroundColor: colors.surfaceMuted }]}>
      {entry.type === 'meal' && hasPhoto(entry) ? (
        <MealPhoto meal={entry} size="thumbnail" style={styles.photo} />
      ) : (
        <EntryIcon entry={entry} />
      )}
      <View style={styles.texts}>
        <Text variant="labelStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {time}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.input,
  },
  photo: { width: sizes.control, height: sizes.control, borderRadius: radius.small },
  texts: { flexShrink: 1 },
});
