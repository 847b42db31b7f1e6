import type { StrapIntegration } from '@food-journal/core';
import Watch from 'lucide-react-native/icons/watch';
import { StyleSheet } from 'react-native';
import { getErrorText } from '../../api/error-text.ts';
import { getLoadStatus } from '../../api/query-client.ts';
import { useDependencies } from '../../dependencies/app-dependencies.ts';
import { Button } from '../../ui/button.tsx';
import { ErrorState, OfflineState } from '../../ui/error-state.tsx';
import { BackHeader } from '../../ui/header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton.tsx';
import { spacing } from '../../ui/theme.ts';
import { useHasLargeText } from '../../ui/use-has-large-text.ts';
import { confirmDataRemoval, confirmDisconnection } from '../integrations/confirm-disconnection.ts';
import { DataUseSection } from '../integrations/data-use-section.tsx';
import { IntegrationSummary } from '../integrations/integration-summary.tsx';
import { useConnectStrap, useDisconnectStrap, useStrapIntegration } from './queries.ts';
import { STRAP_NAME, useStrapText } from './use-strap-text.ts';

const INTEGRATION_NAMES = { sourceName: STRAP_NAME, dataName: 'sleep and workouts' };

export function StrapScreen() {
  const query = useStrapIntegration();
  const loadStatus = getLoadStatus(query);
  const integration = query.data;
  const status = integration?.status;
  // With large text the button follows the content, so that nobody agrees to text that is still off screen.
  const hasLargeText = useHasLargeText();
  const connectAction = (status === 'off' || status === 'error') && <ConnectAction status={status} />;

  function handleRetry() {
    void query.refetch();
  }

  return (
    <Screen header={<BackHeader title={`${STRAP_NAME} strap`} />} footer={!hasLargeText && connectAction}>
      {integration && <StrapDetails integration={integration} />}
      {hasLargeText && connectAction}
      {integration && <DisconnectAction integration={integration} />}
      {loadStatus === 'loading' && (
        <SkeletonGroup style={styles.skeletons}>
          <Skeleton height={220} />
          <Skeleton height={220} />
        </SkeletonGroup>
      )}
      {loadStatus === 'offline' && (
        <OfflineState message="Your strap’s status needs a connection." onRetry={handleRetry} />
      )}
      {loadStatus === 'error' && <ErrorState message={getErrorText(query.error)} onRetry={handleRetry} />}
    </Screen>
  );
}

function StrapDetails({ integration }: { integration: StrapIntegration }) {
  const summaryText = useStrapText(integration);
  return (
    <>
      <IntegrationSummary
        icon={Watch}
        tone="sleep"
        isActive={integration.status === 'connected'}
        {...summaryText}
      />
      {integration.status !== 'unavailable' && (
        <DataUseSection importText="Sleep and workouts, going back 6 months" />
      )}
    </>
  );
}

function ConnectAction({ status }: Pick<StrapIntegration, 'status'>) {
  const connection = useConnectStrap();
  return (
    <Button
      label={status === 'error' ? 'Reconnect' : 'Agree and connect'}
      isLoading={connection.isPending}
      onPress={() => connection.mutate()}
    />
  );
}

/** Disconnects the strap or, once it is disconnected, removes the entries that were kept. */
function DisconnectAction({ integration: { status, hasKeptEntries } }: { integration: StrapIntegration }) {
  const { dialogs } = useDependencies();
  const disconnection = useDisconnectStrap();
  const buttonProps = { variant: 'plain', isLoading: disconnection.isPending } as const;

  async function handleDisconnect() {
    const choice = await confirmDisconnection(dialogs, INTEGRATION_NAMES);
    if (choice !== null) disconnection.mutate(choice);
  }

  async function handleRemove() {
    if (await confirmDataRemoval(dialogs, INTEGRATION_NAMES))
      disconnection.mutate({ shouldRemoveData: true });
  }

  if (status === 'connected' || status === 'error') {
    return <Button {...buttonProps} label="Disconnect" onPress={() => void handleDisconnect()} />;
  }
  if (!hasKeptEntries) return null;
  return <Button {...buttonProps} label="Remove imported entries" onPress={() => void handleRemove()} />;
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.lg },
});
