import { INVITE_LIFETIME_DAYS, type Invite } from '@food-journal/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLoadStatus } from '../../../api/query-client.ts';
import { Button } from '../../../ui/button.tsx';
import { BackHeader } from '../../../ui/header.tsx';
import { QueryFallback } from '../../../ui/query-fallback.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { CardSkeletons } from '../../../ui/skeleton.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { InviteCard } from './invite-card.tsx';
import { NewInviteForm } from './new-invite-form.tsx';
import { useInvitesQuery } from './queries.ts';

/** A new invite replaces the form and the list until it is redeemed, cancelled or dismissed. */
export function InvitesScreen() {
  const query = useInvitesQuery();
  const [createdInviteId, setCreatedInviteId] = useState<string>();
  const createdInvite = query.data?.find(({ id }) => id === createdInviteId);

  return (
    <Screen
      header={<BackHeader title="Invite a client" />}
      contentKey={createdInvite?.id}
      onRefresh={query.refetch}
    >
      {createdInvite ? (
        <CreatedInvite invite={createdInvite} onDismiss={() => setCreatedInviteId(undefined)} />
      ) : (
        <>
          <NewInviteForm onCreated={({ id }) => setCreatedInviteId(id)} />
          <OpenInvites query={query} />
        </>
      )}
    </Screen>
  );
}

function CreatedInvite({ invite, onDismiss }: { invite: Invite; onDismiss: () => void }) {
  return (
    <>
      <InviteCard invite={invite} isNew />
      <Text color="textSecondary">
        Send this code to your client. In Food Journal they tap “I have a code from my coach”, or “Connect a
        coach” in Settings. Once they agree, they appear under Clients.
      </Text>
      <Button label="Invite someone else" variant="secondary" onPress={onDismiss} />
    </>
  );
}

function OpenInvites({ query }: { query: ReturnType<typeof useInvitesQuery> }) {
  return (
    <View style={styles.invites}>
      <Text variant="labelStrong" color="textSecondary" role="heading">
        Open invites
      </Text>
      {query.data === undefined && (
        <QueryFallback
          status={getLoadStatus(query)}
          subject="your invites"
          skeleton={<CardSkeletons heights={[150]} />}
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
  );
}

const styles = StyleSheet.create({ invites: { gap: spacing.sm, marginTop: spacing.xs } });
