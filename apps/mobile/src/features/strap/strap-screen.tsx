import type { StrapIntegration } from '@food-journal/core';
import Watch from 'lucide-react-native/icons/watch';
import { getLoadStatus } from '../../api/query-client.ts';
import { useDependencies } from '../../dependencies/app-dependencies.ts';
import { Button } from '../../ui/button.tsx';
import { BackHeader } from '../../ui/header.tsx';
import { QueryFallback } from '../../ui/query-fallback.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useHasLargeText } from '../../ui/use-has-large-text.ts';
import { confirmDataRemoval, confirmDisconnection } from '../integrations/confirm-disconnection.ts';
import { DataUseSection } from '../integrations/data-use-section.tsx';
import { IntegrationSkeleton, IntegrationSummary } from '../integrations/integration-summary.tsx';
import { useConnectStrap, useDisconnectStrap, useStrapIntegration } from './queries.ts';
import { STRAP_NAME, useStrapText } from './use-strap-text.ts';

const INTEGRATION_NAMES = { sourceName: STRAP_NAME, dataName: 'sleep and workouts' };

export function StrapScreen() {
  const query = useStrapIntegration();
  const integration = query.data;
  const status = integration?.status;
  // With large text the button follows the content, so that nobody agrees to text that is still off screen.
  const hasLargeText = useHasLargeText();
  const connectAction = (status === 'off' || status === 'error') && <ConnectAction status={status} />;

  return (
    <Screen header={<BackHeader title={`${STRAP_NAME} strap`} />} footer={!hasLargeText && connectAction}>
      {integration && <StrapDetails integration={integration} />}
      {hasLargeText && connectAction}
      {integration && <DisconnectAction integration={integration} />}
      {!integration && (
        <QueryFallback
          status={getLoadStatus(query)}
          subject="your strap’s status"
          skeleton={<IntegrationSkeleton />}
          onRetry={query.refetch}
        />
      )}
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
