import { isChallengeActive, type LocalDate } from '@food-journal/core';
import Flag from 'lucide-react-native/icons/flag';
import { Notice } from '../../ui/notice.tsx';
import { QueryFallback } from '../../ui/query-fallback.tsx';
import { CardSkeletons } from '../../ui/skeleton.tsx';
import { IntroductionCard } from '../insights/introduction-card.tsx';
import { useRejectedMutations } from '../journal/sync/rejected-mutations.ts';
import { RejectionNotice } from '../journal/sync/rejection-notice.tsx';
import { ChallengeCard } from './challenge-card.tsx';
import { useChallenges, useOwnChallengeHistories } from './data/queries.ts';
import { OwnChallengeCard } from './own-challenge-card.tsx';
import { PastChallenges } from './past-challenges.tsx';
import { TemplateList } from './template-list.tsx';

const SKELETON_HEIGHTS = [340, 220];

interface ChallengesViewProps {
  onOpenDay: (localDate: LocalDate) => void;
}

export function ChallengesView({ onOpenDay }: ChallengesViewProps) {
  const { challenges, today, status, refetch } = useOwnChallengeHistories();
  // Offline, a challenge can be started even though the list has never loaded.
  if (status === 'loading' || status === 'error') {
    return (
      <QueryFallback
        status={status}
        subject="the challenges"
        skeleton={<CardSkeletons heights={SKELETON_HEIGHTS} />}
        onRetry={refetch}
      />
    );
  }

  const activeChallenges = challenges.filter(isChallengeActive);
  return (
    <>
      {status === 'offline' && (
        <Notice
          tone="neutral"
          message="You’re offline. Challenges you started earlier appear once you’re connected."
        />
      )}
      <RejectedStartNotices />
      {activeChallenges.length === 0 && (
        <IntroductionCard
          icon={Flag}
          title="Try one small thing"
          message="Pick a habit and see how the days add up. An off day erases nothing, and you can stop whenever you like."
        />
      )}
      {activeChallenges.map((challenge) => (
        <OwnChallengeCard key={challenge.id} challenge={challenge} today={today} onOpenDay={onOpenDay} />
      ))}
      <TemplateList activeChallenges={activeChallenges} />
      <PastChallenges
        challenges={challenges.filter((challenge) => !isChallengeActive(challenge))}
        today={today}
        onOpenDay={onOpenDay}
      />
    </>
  );
}

/** A client's challenges, read-only. */
export function ClientChallengesView({ clientId, onOpenDay }: ChallengesViewProps & { clientId: string }) {
  const { challenges, today, status, refetch } = useChallenges(clientId);
  if (status !== 'ready') {
    return (
      <QueryFallback
        status={status}
        subject="the challenges"
        skeleton={<CardSkeletons heights={SKELETON_HEIGHTS} />}
        onRetry={refetch}
      />
    );
  }
  if (challenges.length === 0) {
    return (
      <Notice
        icon={Flag}
        tone="neutral"
        title="No challenges yet"
        message="When they start one, its streak and days appear here."
      />
    );
  }
  return (
    <>
      {challenges.filter(isChallengeActive).map((challenge) => (
        <ChallengeCard key={challenge.id} challenge={challenge} today={today} onOpenDay={onOpenDay} />
      ))}
      <PastChallenges
        challenges={challenges.filter((challenge) => !isChallengeActive(challenge))}
        today={today}
        onOpenDay={onOpenDay}
      />
    </>
  );
}

function RejectedStartNotices() {
  return useRejectedMutations()
    .filter((mutation) => mutation.name === 'startChallenge')
    .map((mutation) => <RejectionNotice key={mutation.id} mutation={mutation} />);
}
