import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { BackHeader } from '../../../ui/header.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { DataUseSection } from '../../integrations/data-use-section.tsx';
import { IntegrationSummary } from '../../integrations/integration-summary.tsx';
import { useGlucoseSync } from '../sync/queries.ts';
import { FIRST_IMPORT_DAY_COUNT } from '../sync/sync-state.ts';
import { AccessSteps } from './access-steps.tsx';
import { DisconnectAction, MainAction } from './health-store-actions.tsx';
import { ImportProgress } from './import-progress.tsx';
import { useHealthStoreText } from './use-health-store-text.ts';

export function HealthStoreScreen() {
  const { status, importProgress } = useGlucoseSync();
  const { name, accessSteps, ...summaryText } = useHealthStoreText();
  const needsAccess = status === 'denied' || status === 'no_readings';

  return (
    <Screen header={<BackHeader title={name} />} footer={<MainAction storeName={name} />}>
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
      <DisconnectAction storeName={name} />
    </Screen>
  );
}
