import { useAutomaticGlucoseSync } from '../glucose/sync/queries.ts';
import { useAutomaticStrapSync } from '../strap/queries.ts';

/** Keeps both integrations in sync while it is mounted. Mount it once per session. */
export function IntegrationSync() {
  useAutomaticGlucoseSync();
  useAutomaticStrapSync();
  return null;
}
