import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { Badge } from '../../../ui/badge.tsx';
import type { JournalEntry } from '../data/apply-pending-mutations.ts';

/** Shows the most urgent sync status among `entries`; nothing when all are synced. */
export function SyncBadge({ entries }: { entries: readonly JournalEntry[] }) {
  const statuses = entries.map((entry) => entry.syncStatus);
  if (statuses.includes('rejected')) return <Badge icon={CircleAlert} label="Not saved" tone="solid" />;
  return statuses.includes('pending') ? <Badge icon={Clock} label="Pending" /> : null;
}
