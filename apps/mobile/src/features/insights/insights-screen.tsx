import type { LocalDate } from '@food-journal/core';
import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header } from '../../ui/header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { spacing } from '../../ui/theme.ts';
import { ChallengesView } from '../challenges/challenges-view.tsx';
import { PatternsView } from './patterns/patterns-view.tsx';
import { WeekView } from './week/week-view.tsx';

const SECTION_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'patterns', label: 'Patterns' },
  { value: 'challenges', label: 'Challenges' },
] as const;

type Section = (typeof SECTION_OPTIONS)[number]['value'];

export function InsightsScreen() {
  const router = useRouter();
  const queryClient = useQueryClient();
  const section = useSection();

  function openDay(localDate: LocalDate) {
    router.navigate({ pathname: '/', params: { date: localDate } });
  }

  return (
    <Screen
      hasTabBar
      contentKey={section}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      header={
        <>
          <Header title="Insights" />
          <View style={styles.sections}>
            <SegmentedControl
              role="tablist"
              label="Insights"
              options={SECTION_OPTIONS}
              value={section}
              onChange={(value) => router.setParams({ section: value })}
            />
          </View>
        </>
      }
    >
      {section === 'week' && <WeekView onOpenDay={openDay} />}
      {section === 'patterns' && <PatternsView />}
      {section === 'challenges' && <ChallengesView onOpenDay={openDay} />}
    </Screen>
  );
}

/** The route's `section` parameter, or its last value: a press on the tab navigates without parameters. */
function useSection(): Section {
  const params = useLocalSearchParams<{ section?: string }>();
  const [lastSection, setLastSection] = useState<Section>('week');
  const section = SECTION_OPTIONS.find(({ value }) => value === params.section)?.value ?? lastSection;
  if (section !== lastSection) setLastSection(section);
  return section;
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.sm },
});
