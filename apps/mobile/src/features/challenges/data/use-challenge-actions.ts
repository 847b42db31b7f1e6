import { isChallengeActive, type Challenge, type NewChallenge } from '@food-journal/core';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import type { MutationDraft } from '../../../outbox/mutation.ts';
import { useShowToast } from '../../../ui/toast.tsx';
import { useAccount } from '../../account/scope/account-provider.tsx';
import { STORAGE_ERROR_MESSAGE } from '../../journal/use-undo-toasts.ts';
import { buildStartDraft, buildStopDraft } from './challenge-mutations.ts';
import { useChallenges } from './queries.ts';

/** Each action resolves to whether it was saved, and tells the user when it could not be. */
export function useChallengeActions() {
  const { outbox, generateId } = useAccount();
  const { dialogs, haptics } = useDependencies();
  const showToast = useShowToast();
  const { challenges, today } = useChallenges();

  async function enqueueDrafts(...drafts: MutationDraft[]): Promise<boolean> {
    try {
      await outbox.enqueue(...drafts);
    } catch {
      showToast({ message: STORAGE_ERROR_MESSAGE });
      return false;
    }
    haptics.playSuccess();
    return true;
  }

  /** Asks first when it would replace the active challenge of the same template. */
  async function startChallenge(fields: Omit<NewChallenge, 'id'>): Promise<boolean> {
    const startDraft = buildStartDraft({ ...fields, id: generateId() });
    const activeChallenge = challenges
      .filter(isChallengeActive)
      .find(({ template }) => template === fields.template);
    if (activeChallenge === undefined) return enqueueDrafts(startDraft);

    const isConfirmed = await dialogs.requestConfirmation({
      title: `Replace “${activeChallenge.title}”?`,
      message: 'It moves to your past challenges, with its days on track.',
      confirmLabel: 'Replace',
      cancelLabel: 'Keep it',
    });
    return isConfirmed && enqueueDrafts(buildStopDraft(generateId(), activeChallenge.id, today), startDraft);
  }

  function startCustomChallenge(title: string): Promise<boolean> {
    return startChallenge({ template: 'custom', title, startedOn: today });
  }

  async function stopChallenge({ id, title }: Challenge): Promise<boolean> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Stop “${title}”?`,
      message: 'Your days on track stay in your past challenges, and you can start again any time.',
      confirmLabel: 'Stop',
      cancelLabel: 'Keep going',
    });
    return isConfirmed && enqueueDrafts(buildStopDraft(generateId(), id, today));
  }

  return { startChallenge, startCustomChallenge, stopChallenge };
}
