import { useAutomaticGlucoseSync } from '../glucose/sync/queries.ts';
import { useAutomaticStrapSync } from '../strap/queries.ts';

/** Keeps the health store and the strap in sync. Call it once per session. */
export function useIntegrationSync(): void {
  useAutomaticGlucoseSync();
  useAutomaticStrapSync();
}
