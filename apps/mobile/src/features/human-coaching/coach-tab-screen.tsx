import type { CoachLink } from '@food-journal/core';
import { useLocalSearchParams, useRouter } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../format/text.ts';
import { Chip } from '../../ui/chip.tsx';
import { Header } from '../../ui/header.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { spacing } from '../../ui/theme.ts';
import { useHasLargeText } from '../../ui/use-has-large-text.ts';
import { useProfile } from '../account/use-profile.ts';
import { AiCoachScreen } from '../ai-coach/ai-coach-screen.tsx';
import { ClientsScreen } from './clients/clients-screen.tsx';
import { useCoachLinksQuery } from './link/queries.ts';
import { useThread, useUnreadMessageCount } from './thread/queries.ts';
import { ThreadView } from './thread/thread-view.tsx';

type ThreadKind = 'human' | 'ai';

/** The third tab: a coach's clients, a client's thread, or a journaler's AI coach and any human thread. */
export function CoachTabScreen() {
  const { role } = useProfile();
  const latestLink = useCoachLinksQuery().data?.[0];

  if (role === 'coach') return <ClientsScreen />;
  if (latestLink === undefined) return <AiCoachScreen />;
  return role === 'client' ? (
    <HumanThread key={latestLink.id} link={latestLink} />
  ) : (
    <BothThreads key={latestLink.id} link={latestLink} />
  );
}

function BothThreads({ link }: { link: CoachLink }) {
  const { question } = useLocalSearchParams<{ question?: string }>();
  const unreadCount = useUnreadMessageCount();
  const [selectedThread, setSelectedThread] = useState<ThreadKind>(link.status === 'active' ? 'human' : 'ai');
  // "Ask the coach" in Insights sets this parameter, and the AI thread consumes it.
  if (question && selectedThread !== 'ai') setSelectedThread('ai');

  const humanLabel = link.status === 'active' ? 'Your coach' : 'Former coach';
  const threadSwitcher = (
    <View style={styles.switcher}>
      <SegmentedControl<ThreadKind>
        role="tablist"
        label="Conversation"
        options={[
          { value: 'human', label: joinDetails([humanLabel, unreadCount > 0 && `${unreadCount} new`]) },
          { value: 'ai', label: 'AI coach' },
        ]}
        value={selectedThread}
        onChange={setSelectedThread}
      />
    </View>
  );
  if (selectedThread === 'ai') return <AiCoachScreen threadSwitcher={threadSwitcher} />;
  return <HumanThread link={link} threadSwitcher={threadSwitcher} />;
}

function HumanThread({ link, threadSwitcher }: { link: CoachLink; threadSwitcher?: ReactNode }) {
  const router = useRouter();
  const thread = useThread(link.id);
  const hasLargeText = useHasLargeText();
  const coachAction = { label: link.coachName, icon: UserRound, onPress: () => router.push('/my-coach') };
  const header = (
    <>
      <Header title="Coach">
        {hasLargeText ? (
          <IconButton {...coachAction} variant="secondary" />
        ) : (
          <Chip {...coachAction} variant="accent" style={styles.coachChip} />
        )}
      </Header>
      {threadSwitcher}
    </>
  );
  return <ThreadView hasTabBar thread={thread} header={header} />;
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: spacing.screenMargin, paddingVertical: spacing.xs },
  coachChip: { maxWidth: '55%' },
});
