import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { getErrorText } from '../../../api/error-text.ts';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { Button } from '../../../ui/button.tsx';
import { BackHeader } from '../../../ui/header.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { useShowToast } from '../../../ui/toast.tsx';
import { confirmDataRemoval, confirmDisconnection } from '../../integrations/confirm-disconnection.ts';
import { DataUseSection } from '../../integrations/data-use-section.tsx';
import { IntegrationSummary } from '../../integrations/integration-summary.tsx';
import {
  useConnectHealthStore,
  useDisconnectHealthStore,
  useGlucoseSync,
  useHasEarlierReadings,
  useOpenHealthSettings,
} from '../sync/queries.ts';
import { FIRST_IMPORT_DAY_COUNT } from '../sync/sync-state.ts';
import { AccessSteps } from './access-steps.tsx';
import { ImportProgress } from './import-progress.tsx';
import { useHealthStoreText } from './use-health-store-text.ts';

export function HealthStoreScreen() {
  const { status, importProgress } = useGlucoseSync();
  const { name, accessSteps, ...summaryText } = useHealthStoreText();
  const needsAccess = status === 'denied' || status === 'no_readings';

  return (
    <Screen header={<BackHeader title={name} />} footer={<HealthStoreActions name={name} />}>
      <IntegrationSummary
        icon={HeartPulse}
        tone="glucose"
        isActive={status === 'connected' || status === 'importing'}
        {...summaryText}
      />
      {status === 'importing' && <ImportProgress progress={importProgress} />}
      {needsAccess && <AccessSteps steps={accessSteps} />}
      {!needsAccess && status !== 'unavailable' && (
        <DataUseSection importText={`Blood glucose only, going back ${FIRST_IMPORT_DAY_COUNT} days`} />
      )}
    </Screen>
  );
}

function HealthStoreActions({ name }: { name: string }) {
  const { dialogs } = useDependencies();
  const showToast = useShowToast();
  const { status, isSyncing, startSync } = useGlucoseSync();
  const hasEarlierReadings = useHasEarlierReadings();
  const connection = useConnectHealthStore();
  const disconnection = useDisconnectHealthStore();
  const settingsLink = useOpenHealthSettings();
  const integrationNames = { sourceName: name, dataName: 'readings' };
  const reportFailure = { onError: (error: Error) => showToast({ message: getErrorText(error) }) };

  async function handleDisconnect() {
    const choice = await confirmDisconnection(dialogs, integrationNames);
    if (choice !== null) disconnection.mutate(choice, reportFailure);
  }

  async function handleRemove() {
    const isConfirmed = await confirmDataRemoval(dialogs, integrationNames);
    if (isConfirmed) disconnection.mutate({ shouldRemoveData: true }, reportFailure);
  }

  if (status === 'off') {
    return (
      <>
        <Button
          label={`Connect ${name}`}
          isLoading={connection.isPending}
          onPress={() => connection.mutate(undefined, reportFailure)}
        />
        {hasEarlierReadings && (
          <Button
            label="Remove readings"
            variant="plain"
            isLoading={disconnection.isPending}
            onPress={() => void handleRemove()}
          />
        )}
      </>
    );
  }
  return (
    <>
      {(status === 'denied' || status === 'no_readings') && (
        <Button label="Open settings" onPress={() => settingsLink.mutate(undefined, reportFailure)} />
      )}
      {status === 'connected' && (
        <Button label="Sync now" variant="secondary" isLoading={isSyncing} onPress={startSync} />
      )}
      {status === 'unavailable' && <Button label="Check again" isLoading={isSyncing} onPress={startSync} />}
      {status === 'error' && <Button label="Try again" onPress={startSync} />}
      <Button
        label="Disconnect"
        variant="plain"
        isLoading={disconnection.isPending}
        onPress={() => void handleDisconnect()}
      />
    </>
  );
}
