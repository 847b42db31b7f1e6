import type { ClientSummary, LocalDate } from '@food-journal/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLoadStatus } from '../../../api/query-client.ts';
import { BackHeader } from '../../../ui/header.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { SegmentedControl } from '../../../ui/segmented-control.tsx';
import { spacing } from '../../../ui/theme.ts';
import { ClientChallengesView } from '../../challenges/challenges-view.tsx';
import { PatternsView } from '../../insights/patterns/patterns-view.tsx';
import { WeekView } from '../../insights/week/week-view.tsx';
import { PhotoCachePolicyContext } from '../../journal/meal-photo.tsx';
import { TimelineSkeleton } from '../../journal/timeline/timeline-skeleton.tsx';
import { useClients } from '../clients/queries.ts';
import { LinkUnavailable } from '../link/link-unavailable.tsx';
import { QueryFallback } from '../query-fallback.tsx';
import { ClientDays } from './client-days.tsx';
import { ClientHeader } from './client-header.tsx';
import { NextClientButton } from './next-client-button.tsx';
import { useClientReviewQuery } from './queries.ts';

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
        <QueryFallback status={status} subject="this journal" skeleton={<TimelineSkeleton />} onRetry={refetch} />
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
  const [selectedDate, setSelectedDate] = useState(initialDate);

  function openDay(date: LocalDate) {
    setSelectedDate(date);
    setSection('day');
  }

  function renderSection() {
    if (review.data === undefined) {
      return <QueryFallback status={getLoadStatus(review)} subject="this journal" skeleton={<TimelineSkeleton />} onRetry={review.refetch} />;
    }
    switch (section) {
      case 'day':
        return <ClientDays client={client} review={review.data} selectedDate={selectedDate} onSelectDate={setSelectedDate} />;
      case 'week':
        return (
          <>
            <WeekView clientId={client.userId} onOpenDay={openDay} />
            <ClientChallengesView clientId={client.userId} onOpenDay={openDay} />
          </>
        );
      case 'patterns':
        return <PatternsView clientId={client.userId} />;
    }
  }

  return (
    <Screen
      contentKey={`${section} ${selectedDate}`}
      contentStyle={styles.content}
      onRefresh={review.refetch}
      header={
        <>
          <ClientHeader client={client} />
          <View style={styles.sections}>
            <SegmentedControl role="tablist" label="Journal view" options={SECTION_OPTIONS} value={section} onChange={setSection} />
          </View>
        </>
      }
      footer={<NextClientButton linkId={client.linkId} clients={clients} snapshotAt={review.data?.snapshotAt} />}
    >
      {renderSection()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.screenMargin, paddingVertical: spacing.xs },
  content: { gap: spacing.md },
});
