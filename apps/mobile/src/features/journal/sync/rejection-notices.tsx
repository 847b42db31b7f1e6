import { getMutationEntryId } from '../data/apply-pending-mutations.ts';
import { useRejectedMutations } from './rejected-mutations.ts';
import { RejectionNotice } from './rejection-notice.tsx';

interface RejectionNoticesProps {
  entryId: string;
  /** The form must close, since its values can be those of the discarded mutation. */
  onDiscarded: () => void;
}

/** The rejected mutations of one entry, for the top of its form. */
export function RejectionNotices({ entryId, onDiscarded }: RejectionNoticesProps) {
  return useRejectedMutations()
    .filter((mutation) => getMutationEntryId(mutation) === entryId)
    .map((mutation) => <RejectionNotice key={mutation.id} mutation={mutation} onDiscarded={onDiscarded} />);
}
