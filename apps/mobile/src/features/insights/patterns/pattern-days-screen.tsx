import type { Pattern } from '@food-journal/core';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState } from 'react';
import { getLoadStatus } from '../../../api/query-client.ts';
import { useFormatter } from '../../../format/use-formatter.ts';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { BackHeader } from '../../../ui/header.tsx';
import { ListRow, ListSection } from '../../../ui/list.tsx';
import { QueryFallback } from '../../../ui/query-fallback.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { SegmentedControl } from '../../../ui/segmented-control.tsx';
import { CardSkeletons } from '../../../ui/skeleton.tsx';
import { Text } from '../../../ui/text.tsx';
import { useProfile } from '../../account/use-profile.ts';
import { ComparisonCard, listGroups } from './comparison-card.tsx';
import { describePattern, getReader } from './describe-pattern.ts';
import { usePatternReportQuery } from './queries.ts';

const SKELETON_HEIGHTS = [250, 400];

const METHOD_NOTE =
  'The difference remains after allowing for weekends, gradual change and the day before, and is unlikely to be chance. It still doesn’t mean one thing causes the other.';

export function PatternDaysScreen() {
  const { factor, outcome, clientId } = useLocalSearchParams<{
    factor?: string;
    outcome?: string;
    clientId?: string;
  }>();
  const query = usePatternReportQuery(clientId);
  const pattern = query.data?.patterns.find((item) => item.factor === factor && item.outcome === outcome);

  function renderContent() {
    if (pattern) return <PatternDays pattern={pattern} clientId={clientId} />;
    if (query.data) {
      return (
        <EmptyState
          icon={Sprout}
          title="This pattern has faded"
          message="With the latest entries, it no longer stands out."
        />
      );
    }
    return (
      <QueryFallback
        status={getLoadStatus(query)}
        subject="these days"
        skeleton={<CardSkeletons heights={SKELETON_HEIGHTS} />}
        onRetry={query.refetch}
      />
    );
  }

  return <Screen header={<BackHeader title="The days behind it" />}>{renderContent()}</Screen>;
}

function PatternDays({ pattern, clientId }: { pattern: Pattern; clientId: string | undefined }) {
  const router = useRouter();
  const formatter = useFormatter();
  const [groupIndex, setGroupIndex] = useState(0);
  const text = describePattern(pattern, getReader(clientId), formatter, useProfile().volumeUnit);
  const groups = listGroups(pattern, text);
  const latestDaysFirst = [...(groups[groupIndex]?.days ?? [])].reverse();

  return (
    <>
      <ComparisonCard
        pattern={pattern}
        text={text}
        footer={
          <Text variant="label" color="textSecondary">
            {METHOD_NOTE}
          </Text>
        }
      />
      <SegmentedControl
        role="tablist"
        label="Group of days"
        options={groups.map(({ label }, index) => ({ value: index, label }))}
        value={groupIndex}
        onChange={setGroupIndex}
      />
      <ListSection>
        {latestDaysFirst.map(({ localDate, factorValue, outcomeValue }) => (
          <ListRow
            key={localDate}
            title={formatter.formatDate(localDate, 'shortWeekdayDayMonth')}
            subtitle={text.formatFactor(factorValue)}
            value={`${text.outcomeName} ${text.formatOutcome(outcomeValue)}`}
            onPress={
              clientId === undefined
                ? () => router.dismissTo({ pathname: '/', params: { date: localDate } })
                : undefined
            }
          />
        ))}
      </ListSection>
    </>
  );
}
