import type { LocalDate } from '@food-journal/core';
import { useRouter } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { LoadStatus } from '../../../api/query-client.ts';
import { ErrorState, OfflineState } from '../../../ui/error-state.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { useIsOnline } from '../../account/scope/use-is-online.ts';
import { TimelineSkeleton } from '../timeline/timeline-skeleton.tsx';
import { PhotoFailureNotice } from '../use-photo-import.tsx';
import { usePhotoMeal } from '../use-photo-meal.ts';
import { EmptyDay } from './empty-day.tsx';

interface DayStatusProps {
  status: LoadStatus;
  /** Pending entries exist even while the week has not loaded. */
  hasEntries: boolean;
  pastDate: LocalDate | undefined;
  onRetry: () => void;
  onAddEntry: () => void;
}

/** The loading, empty, offline and error states of a day. */
export function DayStatus({ status, hasEntries, pastDate, onRetry, onAddEntry }: DayStatusProps) {
  const isOnline = useIsOnline();
  const router = useRouter();
  const { importPhoto, failure } = usePhotoMeal(pastDate, (href) => router.push(href));

  if (hasEntries) {
    if (status === 'ready' && !isOnline)
      return <Notice tone="neutral" icon={WifiOff} message="Offline — changes will sync when connected" />;
    if (status === 'ready' || status === 'loading') return null;
    return (
      <Notice
        tone="neutral"
        icon={status === 'offline' ? WifiOff : CloudAlert}
        message={
          status === 'offline'
            ? 'The rest of this week needs a connection.'
            : 'The rest of this week didn’t load.'
        }
        actions={[{ label: 'Try again', onPress: onRetry }]}
      />
    );
  }

  switch (status) {
    case 'loading':
      return <TimelineSkeleton />;
    case 'offline':
      return (
        <OfflineState message="This week needs a connection. You can still add entries." onRetry={onRetry} />
      );
    case 'error':
      return (
        <ErrorState message="Your journal is safe, but this week couldn’t be shown." onRetry={onRetry} />
      );
    case 'ready':
      return (
        <>
          <PhotoFailureNotice failure={failure} onPickFromLibrary={() => importPhoto('library')} />
          <EmptyDay
            isToday={pastDate === undefined}
            onTakePhoto={() => importPhoto('camera')}
            onAddEntry={onAddEntry}
          />
        </>
      );
  }
}
