import { useState } from 'react';
import { useAccount } from '../../account/scope/account-provider.tsx';

/** The unsent text of a thread. It outlives the screen, in the account's in-memory cache. */
export function useMessageDraft(linkId: string): [string, (text: string) => void] {
  const { queryClient } = useAccount();
  const queryKey = ['message-draft', linkId];
  const [draft, setDraft] = useState(() => queryClient.getQueryData<string>(queryKey) ?? '');

  function changeDraft(text: string) {
    setDraft(text);
    queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
    queryClient.setQueryData(queryKey, text);
  }

  return [draft, changeDraft];
}
