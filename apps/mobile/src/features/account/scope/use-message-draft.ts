import { useState } from 'react';
import { createPersistedKey } from '../../../storage/query-persister.ts';
import { useAccount } from './account-provider.tsx';

/** The unsent text of a thread. It outlives the screen and a restart, in the account's persisted cache. */
export function useMessageDraft(threadId: string): [string, (text: string) => void] {
  const { queryClient } = useAccount();
  const queryKey = createPersistedKey('message-draft', threadId);
  const [draft, setDraft] = useState(() => queryClient.getQueryData<string>(queryKey) ?? '');

  function changeDraft(text: string) {
    setDraft(text);
    queryClient.setQueryData(queryKey, text);
  }

  return [draft, changeDraft];
}
