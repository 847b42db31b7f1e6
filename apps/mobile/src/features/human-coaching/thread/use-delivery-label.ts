import { useIsOnline } from '../../account/scope/use-is-online.ts';
import type { ThreadMessage } from '../data/apply-pending-mutations.ts';

/** Describes the progress of one of the user's own messages. */
export function useDeliveryLabel({ mutation, readAt }: ThreadMessage): string {
  const isOnline = useIsOnline();
  if (mutation === undefined) return readAt === null ? 'Sent' : 'Read';
  if (mutation.rejectionCode !== undefined) return 'Not sent';
  return isOnline ? 'Sending…' : 'Waiting for a connection';
}
