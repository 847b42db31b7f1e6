import type { StrapIntegration } from '@food-journal/core';
import type { IntegrationText } from '../integrations/integration-summary.tsx';
import { useConnectedText } from '../integrations/use-connected-text.ts';

export const STRAP_NAME = 'WHOOP';

export function useStrapText({ status, lastSyncAt, isSyncing }: StrapIntegration): IntegrationText {
  const connectedText = useConnectedText(lastSyncAt);

  switch (status) {
    case 'unavailable':
      return {
        statusText: 'Not available',
        title: `${STRAP_NAME} isn’t available`,
        message: 'You can still add sleep and movement yourself from Today.',
      };
    case 'off':
      return {
        statusText: 'Off',
        title: 'Sync sleep and workouts',
        message: `Sign in to ${STRAP_NAME}, and your nights and workouts appear beside your meals and mood.`,
      };
    case 'error':
      return {
        statusText: 'Needs reconnecting',
        title: 'Your strap has stopped syncing',
        message: `${STRAP_NAME} no longer accepts this connection. Reconnect, and we’ll catch up.`,
      };
    case 'connected':
      if (lastSyncAt !== null) {
        return {
          statusText: connectedText,
          title: 'Your strap fills in your days',
          message:
            'Sleep and workouts sync whenever you open the app. Anything you edit or delete here stays that way.',
        };
      }
      return {
        statusText: isSyncing ? 'Connecting…' : 'Connected · waiting to sync',
        title: 'Bringing in sleep and workouts',
        message: 'You can keep using your journal meanwhile.',
      };
  }
}
