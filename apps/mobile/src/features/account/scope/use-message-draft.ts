import { useState } from 'react';
import { useAccount } from './account-provider.tsx';

/** The unsent text of a thread. It outlives the screen, in the account's in-memory cache. */
export function useMessageDraft(threadId: string): [string, (text: string) => void] {
  const { queryClient } = useAccount();
  const queryKey = ['message-draft', threadId];
  const [draft, setDraft] = useState(() => queryClient.getQueryData<string>(queryKey) ?? '');

  function changeDraft(text: string) {
    setDraft(text);
    queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
    queryClient.setQueryData(queryKey, text);
  }

  return [draft, changeDraft];
}
