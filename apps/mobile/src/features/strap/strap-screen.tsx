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
import { useShowToast } from '../../ui/toast.tsx';
import { confirmDisconnection } from '../integrations/confirm-disconnection.ts';
import { DataUseSection } from '../integrations/data-use-section.tsx';
import { IntegrationSummary } from '../integrations/integration-summary.tsx';
import { useConnectStrap, useDisconnectStrap, useStrapIntegration } from './queries.ts';
import { STRAP_NAME, useStrapText } from './use-strap-text.ts';

export function StrapScreen() {
  const query = useStrapIntegration();
  const loadStatus = getLoadStatus(query);
  const integration = query.data;
  const hasActions = integration !== undefined && integration.status !== 'unavailable';

  function handleRetry() {
    void query.refetch();
  }

  return (
    <Screen
      header={<BackHeader title={`${STRAP_NAME} strap`} />}
      footer={hasActions && <StrapActions status={integration.status} />}
    >
      {integration && <StrapDetails integration={integration} />}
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

function StrapActions({ status }: Pick<StrapIntegration, 'status'>) {
  const { dialogs } = useDependencies();
  const showToast = useShowToast();
  const connection = useConnectStrap();
  const disconnection = useDisconnectStrap();
  const reportFailure = { onError: (error: Error) => showToast({ message: getErrorText(error) }) };

  async function handleDisconnect() {
    const choice = await confirmDisconnection(dialogs, {
      sourceName: STRAP_NAME,
      dataName: 'sleep and workouts',
    });
    if (choice !== null) disconnection.mutate(choice, reportFailure);
  }

  return (
    <>
      {status !== 'connected' && (
        <Button
          label={status === 'error' ? 'Reconnect' : 'Agree and connect'}
          isLoading={connection.isPending}
          onPress={() => connection.mutate(undefined, reportFailure)}
        />
      )}
      {status !== 'off' && (
        <Button
          label="Disconnect"
          variant="plain"
          isLoading={disconnection.isPending}
          onPress={() => void handleDisconnect()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.lg },
});
