import type { Entry } from '@food-journal/core';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatter } from '../../../format/use-formatter.ts';
import { TouchableCard } from '../../../ui/card.tsx';
import { Text } from '../../../ui/text.tsx';
import { radius, spacing } from '../../../ui/theme.ts';
import { useProfile } from '../../account/use-profile.ts';
import { describeEntry, formatJournalTime } from '../../journal/describe-entry.ts';
import { EntryIcon } from '../../journal/entry-icon.tsx';
import { hasPhoto, MealPhoto } from '../../journal/meal-photo.tsx';
import { useOpenEntry } from '../../journal/use-open-entry.ts';

const PHOTO_SIZE = 40;
/** About the width of the date, which leaves a third card partly visible as a cue to scroll. */
const MAX_TITLE_WIDTH = 104;

export function CitationCards({ entries }: { entries: Entry[] }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.cards}
    >
      {entries.map((entry) => (
        <CitationCard key={entry.id} entry={entry} />
      ))}
    </ScrollView>
  );
}

function CitationCard({ entry }: { entry: Entry }) {
  const formatter = useFormatter();
  const openEntry = useOpenEntry();
  const { volumeUnit } = useProfile();
  const { fontScale } = useWindowDimensions();
  const { title } = describeEntry(entry, formatter, volumeUnit);
  const time = `${formatter.formatDate(entry.localDate, 'shortWeekdayDayMonth')}, ${formatJournalTime(entry, formatter)}`;

  return (
    <TouchableCard
      aria-label={`Open ${title}, ${time}`}
      hasPadding={false}
      onPress={() => openEntry(entry)}
      style={styles.card}
    >
      {entry.type === 'meal' && hasPhoto(entry) ? (
        <MealPhoto meal={entry} size="thumbnail" style={styles.photo} />
      ) : (
        <EntryIcon entry={entry} />
      )}
      <View>
        <Text variant="captionStrong" numberOfLines={1} style={{ maxWidth: MAX_TITLE_WIDTH * fontScale }}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {time}
        </Text>
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  // The row scrolls to the screen's edges, and its padding leaves room for the cards' shadows.
  scrollView: { marginHorizontal: -spacing.screenMargin, marginVertical: -spacing.sm },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.screenMargin, paddingVertical: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 6,
    paddingRight: spacing.sm,
    borderRadius: radius.input,
  },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radius.small },
});
