import type { ClientSummary, LocalDate } from '@food-journal/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLoadStatus } from '../../../api/query-client.ts';
import { BackHeader } from '../../../ui/header.tsx';
import { QueryFallback } from '../../../ui/query-fallback.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { SegmentedControl } from '../../../ui/segmented-control.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { ClientChallengesView } from '../../challenges/challenges-view.tsx';
import { PatternsView } from '../../insights/patterns/patterns-view.tsx';
import { WeekView } from '../../insights/week/week-view.tsx';
import { PhotoCachePolicyContext } from '../../journal/meal-photo.tsx';
import { TimelineSkeleton } from '../../journal/timeline/timeline-skeleton.tsx';
import { useClients } from '../clients/queries.ts';
import { LinkUnavailable } from '../link/link-unavailable.tsx';
import { ClientDays } from './client-days.tsx';
import { ClientHeader } from './client-header.tsx';
import { useClientReviewQuery } from './queries.ts';
import { ReviewFooter } from './review-footer.tsx';
import { useReviewPaging } from './use-review-paging.ts';

const SECTION_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'patterns', label: 'Patterns' },
] as const;

type Section = (typeof SECTION_OPTIONS)[number]['value'];

export function ClientJournalScreen() {
  const { linkId, date } = useLocalSearchParams<{ linkId: string; date?: LocalDate }>();
  const { clients, status, isFetching, refetch } = useClients();
  const client = clients.find((candidate) => candidate.linkId === linkId);

  if (client) {
    return (
      <PhotoCachePolicyContext value="memory">
        <ClientJournal key={linkId} client={client} clients={clients} initialDate={date} />
      </PhotoCachePolicyContext>
    );
  }
  return (
    <Screen header={<BackHeader title="Journal" />}>
      {status === 'ready' && !isFetching ? (
        <LinkUnavailable />
      ) : (
        <QueryFallback
          status={status}
          subject="this journal"
          skeleton={<TimelineSkeleton />}
          onRetry={refetch}
        />
      )}
    </Screen>
  );
}

interface ClientJournalProps {
  client: ClientSummary;
  clients: ClientSummary[];
  initialDate: LocalDate | undefined;
}

function ClientJournal({ client, clients, initialDate }: ClientJournalProps) {
  const review = useClientReviewQuery(client);
  const [section, setSection] = useState<Section>('day');
  const paging = useReviewPaging(review.data, initialDate);

  function openDay(date: LocalDate) {
    paging.selectDate(date);
    setSection('day');
  }

  function handleOpenNextPage() {
    paging.openNextPage();
    setSection('day');
  }

  async function handleRefresh() {
    const { data } = await review.refetch();
    // A changed snapshot can have entries on days that the coach has passed. An equal `days` keeps its reference.
    if (data?.days !== review.data?.days) paging.openFirstPage();
  }

  function renderSection() {
    if (review.data === undefined) {
      return (
        <QueryFallback
          status={getLoadStatus(review)}
          subject="this journal"
          skeleton={<TimelineSkeleton />}
          onRetry={review.refetch}
        />
      );
    }
    switch (section) {
      case 'day':
        return <ClientDays client={client} review={review.data} paging={paging} />;
      case 'week':
        return (
          <>
            <WeekView
              clientId={client.userId}
              earliestDate={client.sharedFrom ?? undefined}
              onOpenDay={openDay}
            />
            <Text variant="labelStrong" color="textSecondary" role="heading" style={styles.sectionTitle}>
              Challenges
            </Text>
            <ClientChallengesView clientId={client.userId} onOpenDay={openDay} />
          </>
        );
      case 'patterns':
        return <PatternsView clientId={client.userId} />;
    }
  }

  return (
    <Screen
      contentKey={`${section} ${paging.selectedDate} ${paging.openedPageCount}`}
      contentStyle={styles.content}
      onRefresh={handleRefresh}
      header={
        <>
          <ClientHeader client={client} />
          <View style={styles.sections}>
            <SegmentedControl
              role="tablist"
              label="Journal view"
              options={SECTION_OPTIONS}
              value={section}
              onChange={setSection}
            />
          </View>
        </>
      }
      footer={
        <ReviewFooter
          client={client}
          clients={clients}
          snapshotAt={review.data?.snapshotAt}
          paging={paging}
          onOpenNextPage={handleOpenNextPage}
        />
      }
    >
      {renderSection()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.screenMargin, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  sectionTitle: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
  content: { gap: spacing.md },
});
