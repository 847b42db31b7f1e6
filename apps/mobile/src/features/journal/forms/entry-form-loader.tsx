import { filterEntriesByType, type EntryType, type LocalDate } from '@food-journal/core';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ComponentType, type ReactNode } from 'react';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { ErrorState, OfflineState } from '../../../ui/error-state.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { Skeleton, SkeletonGroup } from '../../../ui/skeleton.tsx';
import { sizes, spacing } from '../../../ui/theme.ts';
import { useGoBack } from '../../../ui/use-go-back.ts';
import type { JournalEntry } from '../data/apply-pending-mutations.ts';
import { useEntry, type EntryResult } from '../data/queries.ts';
import { ENTRY_APPEARANCES } from '../labels.ts';
import { usePastDateParam } from '../use-past-date-param.ts';

export interface EntryFormProps<Type extends EntryType> {
  /** `undefined` for a new entry. */
  entry?: Extract<JournalEntry, { type: Type }>;
  /** The date of a new entry; `undefined` means today. */
  pastDate?: LocalDate;
}

interface EntryFormLoaderProps<Type extends EntryType> {
  type: Type;
  Form: ComponentType<EntryFormProps<Type>>;
  /** Frames the loading and failure states. */
  Layout?: ComponentType<{ title: string; children: ReactNode }>;
}

/** Renders `Form` for the entry in the route's `id` parameter, or for a new entry without it. */
export function EntryFormLoader<Type extends EntryType>({ Form, ...props }: EntryFormLoaderProps<Type>) {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const pastDate = usePastDateParam();
  if (id === undefined) return <Form pastDate={pastDate} />;
  return <SavedEntryForm key={id} entryId={id} Form={Form} {...props} />;
}

function SavedEntryForm<Type extends EntryType>({
  entryId,
  type,
  Form,
  Layout = Sheet,
}: EntryFormLoaderProps<Type> & { entryId: string }) {
  const result = useEntry(entryId);
  const [currentEntry] = filterEntriesByType(result.entry ? [result.entry] : [], type);
  // A deleted entry leaves the cache before the form has finished closing, and the form must not flash an error.
  const [firstEntry, setFirstEntry] = useState(currentEntry);
  if (firstEntry === undefined && currentEntry !== undefined) setFirstEntry(currentEntry);

  const entry = currentEntry ?? firstEntry;
  if (entry) return <Form entry={entry} />;
  return (
    <Layout title={ENTRY_APPEARANCES[type].label}>
      <MissingEntry status={result.status} refetch={result.refetch} />
    </Layout>
  );
}

function MissingEntry({ status, refetch }: Omit<EntryResult, 'entry'>) {
  const goBack = useGoBack();
  switch (status) {
    case 'loading':
      return (
        <SkeletonGroup style={{ gap: spacing.lg }}>
          <Skeleton height={2 * sizes.control} />
          <Skeleton height={sizes.control} />
          <Skeleton height={sizes.control} />
        </SkeletonGroup>
      );
    case 'offline':
      return (
        <OfflineState
          message="This entry isn’t on your phone, so it needs a connection."
          onRetry={() => void refetch()}
        />
      );
    case 'error':
      return <ErrorState message="This entry couldn’t be opened." onRetry={() => void refetch()} />;
    case 'ready':
      return (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title="This entry is gone"
          message="It was deleted from your journal."
          action={{ label: 'Close', onPress: goBack }}
        />
      );
  }
}
