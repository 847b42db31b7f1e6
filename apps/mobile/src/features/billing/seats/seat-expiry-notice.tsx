import { shouldWarnOfSeatExpiry } from '@food-journal/core';
import { useRouter } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTimeSelector } from '../../../dependencies/use-time-selector.ts';
import { formatCount } from '../../../format/text.ts';
import { Notice } from '../../../ui/notice.tsx';
import { useEntitlement } from '../queries.ts';
import { useFormatDay } from '../use-format-day.ts';

/** Renders nothing unless the coach's seats end soon, have ended or are too few. */
export function SeatExpiryNotice() {
  const router = useRouter();
  const formatDay = useFormatDay();
  const { seats } = useEntitlement();
  const isEndingSoon = useTimeSelector((now) => seats !== null && shouldWarnOfSeatExpiry(seats, now));
  if (seats === null) return null;

  const { status, endsAt, seatCount, usedSeatCount } = seats;
  function getTitle(): string | null {
    if (status === 'expired') return 'Your seats have ended';
    if (isEndingSoon && endsAt !== null)
      return `Your ${status === 'trial' ? 'trial seats' : 'seats'} end on ${formatDay(endsAt)}`;
    if (usedSeatCount > seatCount)
      return `${formatCount(usedSeatCount - seatCount, 'client is', 'clients are')} without a seat`;
    return null;
  }

  const title = getTitle();
  if (title === null) return null;
  return (
    <Notice
      icon={CalendarClock}
      tone="mood"
      title={title}
      message="A client without a seat stays connected to you, but needs their own plan to keep logging."
      actions={[{ label: 'Choose seats', onPress: () => router.push('/seats') }]}
    />
  );
}
