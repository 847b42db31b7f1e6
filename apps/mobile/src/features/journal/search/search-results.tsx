import type { Entry } from '@food-journal/core';
import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorText } from '../../../api/error-text.ts';
import { getLoadStatus } from '../../../api/query-client.ts';
import { Button } from '../../../ui/button.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { ErrorState, OfflineState } from '../../../ui/error-state.tsx';
import { Skeleton, SkeletonGroup } from '../../../ui/skeleton.tsx';
import { spacing } from '../../../ui/theme.ts';
import { useSearchResults } from './queries.ts';
import { RESULT_HEIGHT, SearchResultCard } from './search-result-card.tsx';

type SearchQuery = ReturnType<typeof useSearchResults>['query'];

interface SearchResultsProps {
  text: string;
  onSelectEntry: (entry: Entry) => void;
}

export function SearchResults({ text, onSelectEntry }: SearchResultsProps) {
  const insets = useSafeAreaInsets();
  const { query, entries } = useSearchResults(text);

  if (entries.length === 0 || getLoadStatus(query) !== 'ready') {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <ResultsPlaceholder text={text} query={query} />
      </ScrollView>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const nextPageFooter = query.isFetchNextPageError ? (
    <Button label="Load more" variant="secondary" onPress={loadNextPage} />
  ) : (
    <ResultSkeletons count={1} />
  );
  return (
    <FlashList
      // A new search starts at the top.
      key={text}
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => <SearchResultCard entry={item} onPress={() => onSelectEntry(item)} />}
      onEndReached={loadNextPage}
      ListFooterComponent={query.hasNextPage ? nextPageFooter : null}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + spacing.lg }}
    />
  );
}

function ResultsPlaceholder({ text, query }: { text: string; query: SearchQuery }) {
  const status = getLoadStatus(query);
  const retry = () => void query.refetch();
  if (status === 'offline') return <OfflineState message="Search needs a connection." onRetry={retry} />;
  if (status === 'error') return <ErrorState message={getErrorText(query.error)} onRetry={retry} />;
  if (status === 'loading' || query.isPlaceholderData) return <ResultSkeletons count={5} />;
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="Nothing found"
      message={`No meal or mood matches “${text}”. Try another word.`}
    />
  );
}

function ResultSkeletons({ count }: { count: number }) {
  return (
    <SkeletonGroup style={styles.skeletons}>
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} height={RESULT_HEIGHT} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md, paddingHorizontal: spacing.screenMargin },
  skeletons: { gap: spacing.md },
});
