import {
  getDaysBetween,
  hasJoinedRecently,
  MAX_NEW_ENTRY_COUNT,
  RECENT_PHOTO_COUNT,
  type ClientSummary,
  type LocalDate,
} from '@food-journal/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Formatter } from '../../../format/formatter.ts';
import { useFormatter } from '../../../format/use-formatter.ts';
import { Avatar } from '../../../ui/avatar.tsx';
import { Badge } from '../../../ui/badge.tsx';
import { TouchableCard } from '../../../ui/card.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Text } from '../../../ui/text.tsx';
import { radius, spacing } from '../../../ui/theme.ts';
import { useHasLargeText } from '../../../ui/use-has-large-text.ts';
import { MealPhoto } from '../../journal/meal-photo.tsx';

interface ClientCardProps {
  client: ClientSummary;
  currentDate: LocalDate;
  onPress: () => void;
}

export function ClientCard({ client, currentDate, onPress }: ClientCardProps) {
  const formatter = useFormatter();
  const hasLargeText = useHasLargeText();
  const badge = getBadge(client, currentDate);

  return (
    <TouchableCard onPress={onPress} style={styles.card}>
      <View style={styles.heading}>
        <Avatar name={client.name} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {client.name}
          </Text>
          <Text variant="label" color="textSecondary">
            {describeLastEntry(client, currentDate, formatter)}
          </Text>
          {badge && hasLargeText && <Badge {...badge} style={styles.stackedBadge} />}
        </View>
        {badge && !hasLargeText && <Badge {...badge} />}
        {badge === null && <Icon icon={ChevronRight} color="textSecondary" />}
      </View>
      {client.recentPhotos.length > 0 && <RecentPhotos photos={client.recentPhotos} />}
    </TouchableCard>
  );
}

function RecentPhotos({ photos }: { photos: ClientSummary['recentPhotos'] }) {
  // Empty slots keep each photo the same size on every card.
  const slots = Array.from({ length: RECENT_PHOTO_COUNT }, (_, slotIndex) => photos[slotIndex]);
  return (
    <View style={styles.photos}>
      {slots.map((photo, slotIndex) =>
        photo ? (
          <MealPhoto key={slotIndex} meal={photo} size="thumbnail" style={styles.photo} />
        ) : (
          <View key={slotIndex} style={styles.photo} />
        ),
      )}
    </View>
  );
}

function getBadge(client: ClientSummary, currentDate: LocalDate): ComponentProps<typeof Badge> | null {
  const { unreadMessageCount, newEntryCount } = client;
  if (unreadMessageCount > 0) return { label: `${unreadMessageCount} unread`, tone: 'solid' };
  if (newEntryCount >= MAX_NEW_ENTRY_COUNT)
    return { label: `${MAX_NEW_ENTRY_COUNT - 1}+ new`, tone: 'solid' };
  if (newEntryCount > 0) return { label: `${newEntryCount} new`, tone: 'solid' };
  return hasJoinedRecently(client, currentDate) ? { label: 'Just joined', tone: 'accent' } : null;
}

function describeLastEntry(
  { lastEntry }: ClientSummary,
  currentDate: LocalDate,
  formatter: Formatter,
): string {
  if (lastEntry === null) return 'No entries yet';
  const { localDate, occurredAt, utcOffsetMinutes } = lastEntry;
  const ageDays = getDaysBetween(localDate, currentDate);
  if (ageDays === 0) return `Last entry today, ${formatter.formatTime(occurredAt, utcOffsetMinutes)}`;
  return `Last entry ${ageDays === 1 ? 'yesterday' : formatter.formatDate(localDate, 'dayMonth')}`;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  stackedBadge: { alignSelf: 'flex-start', marginTop: spacing.xs },
  photos: { flexDirection: 'row', gap: 6 },
  photo: { flex: 1, aspectRatio: 1, borderRadius: radius.small },
});
