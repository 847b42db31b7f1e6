import type { NewCoachMessage } from '@food-journal/core';
import { useMutation } from '@tanstack/react-query';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { useAccount } from '../../account/scope/account-provider.tsx';
import { sendCoachMessage } from '../data/actions.ts';

/** Queues a message or comment. It succeeds once the outbox has stored it. */
export function useSendMessage() {
  const scope = useAccount();
  const { clock, haptics } = useDependencies();
  return useMutation({
    mutationFn: (fields: Omit<NewCoachMessage, 'id'>) => sendCoachMessage(scope, clock, fields),
    onSuccess: () => haptics.playSuccess(),
  });
}
