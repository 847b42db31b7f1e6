import { createContext, use, useState, type PropsWithChildren } from 'react';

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

/** Holds the code in memory only: across a restart, the mailed sign-in link carries it. */
export function PendingInviteCodeProvider({ children }: PropsWithChildren) {
  const [inviteCode, setInviteCode] = useState<string | null>(null);
  return <PendingInviteCodeContext value={{ inviteCode, setInviteCode }}>{children}</PendingInviteCodeContext>;
}
