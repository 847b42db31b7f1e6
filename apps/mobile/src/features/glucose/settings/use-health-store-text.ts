import { getErrorText } from '../../../api/error-text.ts';
import { hasErrorCode } from '../../../api/request-error.ts';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import type { HealthStoreProvider } from '../../../dependencies/health-store.ts';
import type { IntegrationText } from '../../integrations/integration-summary.tsx';
import { useConnectedText } from '../../integrations/use-connected-text.ts';
import { useGlucoseSync, useHasEarlierReadings } from '../sync/queries.ts';
import type { GlucoseSyncStatus } from '../sync/sync-state.ts';

const PROVIDER_TEXTS = {
  apple_health: {
    name: 'Apple Health',
    unavailableMessage: 'Apple Health isn’t available on this device.',
    accessSteps: [
      'In the Health app, tap your picture, then Apps.',
      'Choose Food Journal and turn on Blood Glucose.',
      'In your monitor’s own app, turn on sharing with Apple Health.',
    ],
  },
  health_connect: {
    name: 'Health Connect',
    unavailableMessage: 'Install or update Health Connect from Google Play, then come back here.',
    accessSteps: [
      'In Health Connect, tap App permissions.',
      'Choose Food Journal and allow Blood glucose.',
      'Allow your monitor’s own app to write Blood glucose too.',
    ],
  },
} satisfies Record<HealthStoreProvider, object>;

/** The text for this phone's health store in the current status. */
export function useHealthStoreText(): IntegrationText & { name: string; accessSteps: string[] } {
  const { name, unavailableMessage, accessSteps } = PROVIDER_TEXTS[useDependencies().healthStore.provider];
  const { status, lastSyncAt, error } = useGlucoseSync();
  const offText = useHasEarlierReadings() ? getEarlierReadingsText(name) : getIntroductionText(name);

  const texts: Record<GlucoseSyncStatus, IntegrationText> = {
    off: offText,
    unavailable: {
      statusText: 'Off · not available',
      title: `${name} isn’t available`,
      message: unavailableMessage,
    },
    denied: {
      statusText: 'Off · access not allowed',
      title: 'Access is off',
      message: `Food Journal isn’t allowed to read blood glucose from ${name}.`,
    },
    no_readings: {
      statusText: 'Off · no readings found',
      title: 'No readings found',
      message: `Either access is off, or ${name} has no glucose readings yet. We’ll check again whenever you open the app.`,
    },
    importing: {
      statusText: 'Connecting…',
      title: 'Bringing in your readings',
      message: 'You can keep using your journal meanwhile.',
    },
    connected: {
      statusText: useConnectedText(lastSyncAt),
      title: 'Glucose appears on Today',
      message: `New readings sync whenever you open the app. Some monitors take up to 3 hours to share them with ${name}.`,
    },
    error: {
      statusText: hasErrorCode(error, 'network_error') ? 'Waiting for a connection' : 'Couldn’t sync',
      title: 'Some readings haven’t arrived',
      message: `${getErrorText(error)} Your readings are safe in ${name}.`,
    },
  };
  return { name, accessSteps, ...texts[status] };
}

function getIntroductionText(name: string): IntegrationText {
  return {
    statusText: 'Off',
    title: 'See glucose beside your meals',
    message: `If your glucose monitor shares with ${name}, its readings can appear on Today.`,
  };
}

function getEarlierReadingsText(name: string): IntegrationText {
  return {
    statusText: 'Off on this phone',
    title: 'Your earlier readings are kept',
    message: `They were imported before, or on another phone. Connect ${name} to bring in new ones from this phone.`,
  };
}
