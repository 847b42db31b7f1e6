import { allowsAiProcessing } from '@food-journal/core';
import { useRouter } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Header } from '../../ui/header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useProfile } from '../account/use-profile.ts';
import { AiCoachChat } from './ai-coach-chat.tsx';
import { SupportLink } from './support/support-link.tsx';

interface AiCoachScreenProps {
  /** Shown under the header of a user who also has a human coach. */
  threadSwitcher?: ReactNode;
}

export function AiCoachScreen({ threadSwitcher }: AiCoachScreenProps) {
  const router = useRouter();
  const profile = useProfile();
  if (allowsAiProcessing(profile)) return <AiCoachChat threadSwitcher={threadSwitcher} />;

  return (
    <Screen
      hasTabBar
      header={
        <>
          <Header title="Coach" />
          {threadSwitcher}
        </>
      }
      footer={<SupportLink />}
    >
      <EmptyState
        icon={Sparkles}
        tone="neutral"
        title="AI Coach is off — enable in Settings"
        message="Your journal works as usual, and your conversation is kept."
        action={{ label: 'Open Settings', onPress: () => router.navigate('/settings') }}
      />
    </Screen>
  );
}
