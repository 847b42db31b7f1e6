import type { ClientSummary, LocalDate } from '@food-journal/core';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { HeaderDivider } from '../../../ui/header-divider.tsx';
import { spacing } from '../../../ui/theme.ts';
import { PhotoCachePolicyContext } from '../../journal/meal-photo.tsx';
import { ClientCard } from './client-card.tsx';

interface ClientListProps {
  clients: ClientSummary[];
  currentDate: LocalDate;
  header: ReactElement;
  emptyState: ReactElement;
  onRefresh: () => Promise<unknown>;
}

/** Virtualised, because 50 clients have 250 photos. */
export function ClientList({ clients, currentDate, header, emptyState, onRefresh }: ClientListProps) {
  const router = useRouter();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <PhotoCachePolicyContext value="memory">
      <FlatList
        data={clients}
        keyExtractor={(client) => client.linkId}
        renderItem={({ item: client }) => (
          <ClientCard
            client={client}
            currentDate={currentDate}
            onPress={() => router.push(`/clients/${client.linkId}`)}
          />
        )}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={emptyState}
        windowSize={7}
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {isScrolled && <HeaderDivider />}
    </PhotoCachePolicyContext>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: spacing.xxl,
  },
  header: { gap: spacing.md },
});
