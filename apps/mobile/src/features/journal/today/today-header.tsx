import type { LocalDate } from '@food-journal/core';
import { useRouter } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../format/use-formatter.ts';
import { Badge } from '../../../ui/badge.tsx';
import { Header } from '../../../ui/header.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { Text } from '../../../ui/text.tsx';
import { sizes, spacing } from '../../../ui/theme.ts';
import { useHasLargeText } from '../../../ui/use-has-large-text.ts';
import { useQueuedMutations } from '../../account/scope/account-provider.tsx';
import { getMutationEntryId } from '../data/apply-pending-mutations.ts';

interface TodayHeaderProps {
  date: LocalDate;
  currentDate: LocalDate;
  /** Set once the week strip has scrolled away; the header then names the date in full. */
  isCompact: boolean;
}

export function TodayHeader({ date, currentDate, isCompact }: TodayHeaderProps) {
  const router = useRouter();
  const { formatDate, formatRelativeDate } = useFormatter();
  const hasLargeText = useHasLargeText();
  const pendingMutations = useQueuedMutations().filter((mutation) => mutation.rejectionCode === undefined);
  const pendingCount = new Set(pendingMutations.map(getMutationEntryId).filter((id) => id !== null)).size;

  if (isCompact) {
    return (
      <View style={styles.compactHeader}>
        <Text variant="title" role="heading" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
          {formatDate(date, hasLargeText ? 'shortWeekdayDayMonth' : 'weekdayDayMonth')}
        </Text>
        {pendingCount > 0 && !hasLargeText && <Badge icon={CloudUpload} label={`${pendingCount} pending`} />}
      </View>
    );
  }

  return (
    <Header title={formatRelativeDate(date, currentDate, 'shortDayMonth')}>
      <IconButton icon={Search} label="Search" onPress={() => router.push('/search')} />
      <IconButton
        icon={CalendarDays}
        label="Calendar"
        onPress={() => router.push({ pathname: '/calendar', params: { date } })}
      />
    </Header>
  );
}

const styles = StyleSheet.create({
  compactHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.screenMargin,
  },
  title: { flex: 1 },
});
