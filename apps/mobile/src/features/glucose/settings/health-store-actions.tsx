import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { Button } from '../../../ui/button.tsx';
import { confirmDataRemoval, confirmDisconnection } from '../../integrations/confirm-disconnection.ts';
import {
  useConnectHealthStore,
  useDisconnectHealthStore,
  useGlucoseSync,
  useHasEarlierReadings,
  useOpenHealthSettings,
} from '../sync/queries.ts';

/** The next step in the current status. */
export function MainAction({ storeName }: { storeName: string }) {
  const { provider } = useDependencies().healthStore;
  const { status, isSyncing, startSync } = useGlucoseSync();
  const connection = useConnectHealthStore();
  const settingsLink = useOpenHealthSettings();

  switch (status) {
    case 'off':
      return (
        <Button
          label={`Connect ${storeName}`}
          isLoading={connection.isPending}
          onPress={() => connection.mutate()}
        />
      );
    case 'denied':
    case 'no_readings':
      return <Button label="Open settings" onPress={() => settingsLink.mutate()} />;
    case 'unavailable':
      return (
        provider === 'health_connect' && (
          <Button label="Open Google Play" onPress={() => settingsLink.mutate()} />
        )
      );
    case 'importing':
      return null;
    case 'connected':
      return <Button label="Sync now" variant="secondary" isLoading={isSyncing} onPress={startSync} />;
    case 'error':
      return <Button label="Try again" onPress={startSync} />;
  }
}

/** Switches sync off or, once it is off, removes the readings that were kept. */
export function DisconnectAction({ storeName }: { storeName: string }) {
  const { dialogs } = useDependencies();
  const { status } = useGlucoseSync();
  const hasEarlierReadings = useHasEarlierReadings();
  const disconnection = useDisconnectHealthStore();
  const integrationNames = { sourceName: storeName, dataName: 'readings' };
  const buttonProps = { variant: 'plain', isLoading: disconnection.isPending } as const;

  async function handleDisconnect() {
    const choice = await confirmDisconnection(dialogs, integrationNames);
    if (choice !== null) disconnection.mutate(choice);
  }

  async function handleRemove() {
    const isConfirmed = await confirmDataRemoval(dialogs, integrationNames);
    if (isConfirmed) disconnection.mutate({ shouldRemoveData: true });
  }

  switch (status) {
    case 'off':
      if (!hasEarlierReadings) return null;
      return <Button {...buttonProps} label="Remove readings" onPress={() => void handleRemove()} />;
    case 'denied':
    case 'no_readings':
    case 'unavailable':
      return (
        <Button
          {...buttonProps}
          label="Stop checking"
          onPress={() => disconnection.mutate({ shouldRemoveData: false })}
        />
      );
    case 'importing':
    case 'connected':
    case 'error':
      return <Button {...buttonProps} label="Disconnect" onPress={() => void handleDisconnect()} />;
  }
}
