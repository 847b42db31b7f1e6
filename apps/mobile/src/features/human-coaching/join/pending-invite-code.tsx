import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';

const STORAGE_KEY = 'pending-invite-code';

interface PendingInviteCode {
  /** A code that was entered before sign-in and awaits the user's consent. */
  inviteCode: string | null;
  setInviteCode: (code: string | null) => void;
}

const PendingInviteCodeContext = createContext<PendingInviteCode | null>(null);

export function usePendingInviteCode(): PendingInviteCode {
  const value = use(PendingInviteCodeContext);
  if (value === null) throw new Error('usePendingInviteCode requires a PendingInviteCodeProvider');
  return value;
}

/** Keeps the code across a restart. Renders `children` once the stored code has been read. */
export function PendingInviteCodeProvider({ children }: PropsWithChildren) {
  const { storage } = useDependencies();
  const [inviteCode, setCurrentCode] = useState<string | null>();

  useEffect(() => {
    void storage.getItem(STORAGE_KEY).catch(reportStorageError).then(setCurrentCode);
  }, [storage]);

  function setInviteCode(code: string | null) {
    setCurrentCode(code);
    const write = code === null ? storage.removeItem(STORAGE_KEY) : storage.setItem(STORAGE_KEY, code);
    write.catch(reportStorageError);
  }

  if (inviteCode === undefined) return null;
  return (
    <PendingInviteCodeContext value={{ inviteCode, setInviteCode }}>{children}</PendingInviteCodeContext>
  );
}

// A storage failure must not block sign-in: the user can enter the code again on the Paywall.
function reportStorageError(error: unknown): null {
  console.warn(`Storage of ${STORAGE_KEY} failed`, error);
  return null;
}
