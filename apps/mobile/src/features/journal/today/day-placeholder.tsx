import type { LocalDate } from '@food-journal/core';
import { useRouter } from 'expo-router';
import type { LoadStatus } from '../../../api/query-client.ts';
import { ErrorState, OfflineState } from '../../../ui/error-state.tsx';
import { TimelineSkeleton } from '../timeline/timeline-skeleton.tsx';
import { PhotoFailureNotice } from '../use-photo-import.tsx';
import { usePhotoMeal } from '../use-photo-meal.ts';
import { EmptyDay } from './empty-day.tsx';
import { useOpenForDate } from './use-open-for-date.ts';

interface DayPlaceholderProps {
  status: LoadStatus;
  pastDate: LocalDate | undefined;
  onRetry: () => void;
}

/** The loading, offline, error and empty states of a day without entries. */
export function DayPlaceholder({ status, pastDate, onRetry }: DayPlaceholderProps) {
  const router = useRouter();
  const openForDate = useOpenForDate(pastDate);
  const { importPhoto, failure } = usePhotoMeal(pastDate, (href) => router.push(href));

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
            onAddEntry={() => openForDate('/quick-add')}
          />
        </>
      );
  }
}
