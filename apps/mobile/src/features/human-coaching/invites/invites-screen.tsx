import { INVITE_LIFETIME_DAYS } from '@food-journal/core';
import { StyleSheet, View } from 'react-native';
import { getLoadStatus } from '../../../api/query-client.ts';
import { BackHeader } from '../../../ui/header.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Skeleton, SkeletonGroup } from '../../../ui/skeleton.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { QueryFallback } from '../query-fallback.tsx';
import { InviteCard } from './invite-card.tsx';
import { NewInviteForm } from './new-invite-form.tsx';
import { useInvitesQuery } from './queries.ts';

export function InvitesScreen() {
  const query = useInvitesQuery();
  const skeleton = (
    <SkeletonGroup>
      <Skeleton height={150} />
    </SkeletonGroup>
  );

  return (
    <Screen header={<BackHeader title="Invite a client" />} onRefresh={query.refetch}>
      <NewInviteForm />
      <View style={styles.invites}>
        <Text variant="labelStrong" color="textSecondary" role="heading">
          Open invites
        </Text>
        {query.data === undefined && (
          <QueryFallback
            status={getLoadStatus(query)}
            subject="your invites"
            skeleton={skeleton}
            onRetry={query.refetch}
          />
        )}
        {query.data?.length === 0 && (
          <Text variant="label" color="textSecondary">
            {`None at the moment.\nA code works once and lasts ${INVITE_LIFETIME_DAYS} days.`}
          </Text>
        )}
        {query.data?.map((invite) => (
          <InviteCard key={invite.id} invite={invite} />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ invites: { gap: spacing.sm, marginTop: spacing.xs } });
