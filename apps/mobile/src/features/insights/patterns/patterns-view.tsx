import type { Pattern } from '@food-journal/core';
import { useRouter } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { getLoadStatus } from '../../../api/query-client.ts';
import { useFormatter } from '../../../format/use-formatter.ts';
import { Button } from '../../../ui/button.tsx';
import { QueryFallback } from '../../../ui/query-fallback.tsx';
import { CardSkeletons } from '../../../ui/skeleton.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { useProfile } from '../../account/use-profile.ts';
import { useIsAiCoachAvailable } from '../../ai-coach/use-is-ai-coach-available.ts';
import { ComparisonCard } from './comparison-card.tsx';
import { buildCoachQuestion, describePattern, getReader } from './describe-pattern.ts';
import { DESCRIPTIVE_SECTION_TITLE, DescriptiveCardView } from './descriptive-cards.tsx';
import { LoggingGuide } from './logging-guide.tsx';
import { usePatternReportQuery } from './queries.ts';

const SKELETON_HEIGHTS = [300, 300];

interface PatternsViewProps {
  /** Shows this client's patterns instead of the user's own. */
  clientId?: string;
}

export function PatternsView({ clientId }: PatternsViewProps) {
  const query = usePatternReportQuery(clientId);
  if (query.data === undefined) {
    return (
      <QueryFallback
        status={getLoadStatus(query)}
        subject="the patterns"
        skeleton={<CardSkeletons heights={SKELETON_HEIGHTS} />}
        onRetry={query.refetch}
      />
    );
  }

  const { patterns, descriptiveCards, comparableDayCounts } = query.data;
  const reader = getReader(clientId);
  return (
    <>
      {patterns.map((pattern) => (
        <ActionableComparisonCard
          key={`${pattern.factor} ${pattern.outcome}`}
          pattern={pattern}
          clientId={clientId}
        />
      ))}
      {patterns.length > 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          {`These things go together in ${reader === 'owner' ? 'your' : 'their'} journal.\nThat doesn’t mean one causes the other.`}
        </Text>
      )}
      {descriptiveCards.length > 0 && (
        <Text variant="labelStrong" color="textSecondary" role="heading" style={styles.sectionTitle}>
          {DESCRIPTIVE_SECTION_TITLE}
        </Text>
      )}
      {descriptiveCards.map((card) => (
        <DescriptiveCardView key={card.type} card={card} reader={reader} />
      ))}
      {patterns.length === 0 && <LoggingGuide dayCounts={comparableDayCounts} reader={reader} />}
    </>
  );
}

function ActionableComparisonCard({ pattern, clientId }: PatternsViewProps & { pattern: Pattern }) {
  const router = useRouter();
  const isAiCoachAvailable = useIsAiCoachAvailable();
  const text = describePattern(pattern, getReader(clientId), useFormatter(), useProfile().volumeUnit);

  function openDays() {
    const { factor, outcome } = pattern;
    router.push({ pathname: '/pattern-days', params: { factor, outcome, ...(clientId && { clientId }) } });
  }

  function askCoach() {
    router.navigate({ pathname: '/coach', params: { question: buildCoachQuestion(text) } });
  }

  return (
    <ComparisonCard
      pattern={pattern}
      text={text}
      footer={
        <View style={styles.actions}>
          <Button
            label="See the days"
            aria-label={`See the days: ${text.topic}`}
            variant="secondary"
            size="small"
            onPress={openDays}
          />
          {isAiCoachAvailable && clientId === undefined && (
            <Button
              label="Ask the coach"
              aria-label={`Ask the coach: ${text.topic}`}
              icon={Sparkles}
              variant="secondary"
              size="small"
              onPress={askCoach}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  sectionTitle: { marginBottom: -spacing.sm, paddingHorizontal: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
