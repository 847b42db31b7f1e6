import { matchesClientFilter, matchesClientSearch, type ClientFilter } from '@food-journal/core';
import { useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { QueryFallback } from '../../../ui/query-fallback.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Skeleton, SkeletonGroup } from '../../../ui/skeleton.tsx';
import { spacing } from '../../../ui/theme.ts';
import { useIsOnline } from '../../account/scope/use-is-online.ts';
import { SeatExpiryNotice } from '../../billing/seats/seat-expiry-notice.tsx';
import { useCurrentDate } from '../../journal/data/use-current-date.ts';
import { ClientFilterChips } from './client-filter-chips.tsx';
import { ClientList } from './client-list.tsx';
import { ClientsHeader } from './clients-header.tsx';
import { useClients } from './queries.ts';

const CARD_HEIGHT = 148;

export function ClientsScreen() {
  const currentDate = useCurrentDate();
  const isOnline = useIsOnline();
  const { clients, status, refetch } = useClients();
  const [filter, setFilter] = useState<ClientFilter>('all');
  const [searchText, setSearchText] = useState<string | null>(null);
  const hasClients = clients.length > 0;
  const visibleClients = clients.filter(
    (client) =>
      matchesClientFilter(client, filter, currentDate) && matchesClientSearch(client, searchText ?? ''),
  );

  const header = (
    <>
      <ClientsHeader canSearch={hasClients} searchText={searchText} onChangeSearchText={setSearchText} />
      {hasClients && (
        <ClientFilterChips clients={clients} currentDate={currentDate} value={filter} onChange={setFilter} />
      )}
    </>
  );

  const notices = (
    <>
      <SeatExpiryNotice />
      {hasClients && !isOnline && (
        <Notice icon={WifiOff} tone="neutral" message="You’re offline, so this list may be out of date." />
      )}
    </>
  );

  function renderEmptyState() {
    if (status !== 'ready') {
      return (
        <QueryFallback
          status={status}
          subject="your clients"
          skeleton={<ClientsSkeleton />}
          onRetry={refetch}
        />
      );
    }
    return hasClients ? <NoMatches isSearching={Boolean(searchText)} /> : <NoClients />;
  }

  return (
    <Screen hasTabBar isScrollable={false} header={header}>
      <ClientList
        clients={visibleClients}
        currentDate={currentDate}
        header={notices}
        emptyState={renderEmptyState()}
        onRefresh={refetch}
      />
    </Screen>
  );
}

function NoClients() {
  const router = useRouter();
  return (
    <EmptyState
      icon={Users}
      title="No clients yet"
      message="Send a client a code. Once they agree, their journal appears here."
      action={{ label: 'Invite your first client', onPress: () => router.push('/invites') }}
    />
  );
}

function NoMatches({ isSearching }: { isSearching: boolean }) {
  if (isSearching) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="No client by that name"
        message="Try another spelling or filter."
      />
    );
  }
  return <EmptyState icon={CircleCheck} title="All caught up" message="No client matches this filter." />;
}

function ClientsSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width="80%" height={36} />
      <Skeleton height={CARD_HEIGHT} />
      <Skeleton height={CARD_HEIGHT} />
      <Skeleton height={CARD_HEIGHT} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
