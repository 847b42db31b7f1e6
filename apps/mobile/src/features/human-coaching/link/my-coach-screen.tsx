import { isSubscriptionActive, type CoachLink } from '@food-journal/core';
import { useRouter } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTimeSelector } from '../../../dependencies/use-time-selector.ts';
import { useFormatter } from '../../../format/use-formatter.ts';
import { Avatar } from '../../../ui/avatar.tsx';
import { Button } from '../../../ui/button.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { BackHeader } from '../../../ui/header.tsx';
import { ListRow, ListSection } from '../../../ui/list.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { useProfile } from '../../account/use-profile.ts';
import { useEntitlement } from '../../billing/queries.ts';
import { StoreBillingNotice } from '../../billing/store-billing-notice.tsx';
import { CoachHeading } from './coach-heading.tsx';
import { useActiveCoachLink, useCoachLinksQuery } from './queries.ts';
import { SharingSummary } from './sharing-summary.tsx';
import { useConfirmEndLink } from './use-confirm-end-link.ts';

export function MyCoachScreen() {
  const router = useRouter();
  const activeLink = useActiveCoachLink();
  const endedLinks = useCoachLinksQuery().data?.filter((link) => link.status === 'revoked') ?? [];

  return (
    <Screen header={<BackHeader title="Your coach" />}>
      {activeLink ? (
        <ActiveLinkDetails link={activeLink} />
      ) : (
        <EmptyState
          icon={UserPlus}
          title="No coach right now"
          message="Nobody else can see your journal."
          action={{ label: 'Enter a coach’s code', onPress: () => router.push('/join-coach') }}
        />
      )}
      {endedLinks.length > 0 && (
        <ListSection title="Earlier coaches">
          {endedLinks.map(({ id, coachName }) => (
            <ListRow
              key={id}
              leading={<Avatar name={coachName} size="md" />}
              title={coachName}
              subtitle="Read your messages"
              onPress={() => router.push(`/my-coach/${id}`)}
            />
          ))}
        </ListSection>
      )}
    </Screen>
  );
}

function ActiveLinkDetails({ link: { id, coachName, sharedFrom } }: { link: CoachLink }) {
  const router = useRouter();
  const { formatDate } = useFormatter();
  const isCovered = useProfile().role === 'client';
  const confirmEndLink = useConfirmEndLink();
  const sharingStart = sharedFrom ? formatDate(sharedFrom, 'dayMonthYear') : 'the start';
  const { subscription } = useEntitlement();
  const hasOwnPlan = useTimeSelector(
    (now) => subscription !== null && isSubscriptionActive(subscription, now),
  );
  const planText = isCovered && !hasOwnPlan ? ' To keep logging, you’ll need your own plan.' : '';
  const consequences = `They lose access straight away. You keep your journal, messages and comments.${planText}`;

  return (
    <>
      <CoachHeading
        coachName={coachName}
        title={coachName}
        message={`Sees your journal from ${sharingStart}${isCovered ? ' and pays for your plan' : ''}.`}
      />
      {isCovered && <StoreBillingNotice />}
      <SharingSummary />
      <Button
        label="Open messages"
        icon={MessageCircle}
        variant="secondary"
        onPress={() => router.push(`/my-coach/${id}`)}
      />
      <Button
        label="End coaching"
        variant="destructive"
        onPress={() => void confirmEndLink({ linkId: id, peerName: coachName, consequences })}
      />
    </>
  );
}
