import type { FailureCode } from '../api/request-error.ts';
import type { KeyValueStorage } from '../dependencies/key-value-storage.ts';
import { deleteMutation, writeMutation } from './mutation-store.ts';
import type { Mutation, MutationDraft } from './mutation.ts';

/** The ordered list of unsent mutations. Each change is stored before subscribers see it. */
export class MutationQueue {
  private readonly listeners = new Set<() => void>();
  private lastChange: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private mutations: readonly Mutation[],
  ) {}

  /** Oldest first. The array is replaced, never changed. */
  readonly getMutations = (): readonly Mutation[] => this.mutations;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Appends all of `drafts` or, when storage fails, none. */
  append(drafts: MutationDraft[]): Promise<void> {
    return this.applyChange(async (mutations) => {
      const firstNumber = (mutations.at(-1)?.sequenceNumber ?? 0) + 1;
      const additions = drafts.map((draft, index) => ({ ...draft, sequenceNumber: firstNumber + index }));
      try {
        for (const mutation of additions) await writeMutation(this.storage, mutation);
      } catch (error) {
        for (const { id } of additions) await deleteMutation(this.storage, id);
        throw error;
      }
      return [...mutations, ...additions];
    });
  }

  /** Replaces the mutation that has the id of `draft`, in the same position. Does nothing when there is none. */
  replace(draft: MutationDraft, rejectionCode: FailureCode | undefined): Promise<void> {
    return this.applyChange(async (mutations) => {
      const current = mutations.find(({ id }) => id === draft.id);
      if (current === undefined) return mutations;
      const replacement = { ...draft, sequenceNumber: current.sequenceNumber, rejectionCode };
      await writeMutation(this.storage, replacement);
      return mutations.map((mutation) => (mutation === current ? replacement : mutation));
    });
  }

  remove(mutationId: string): Promise<void> {
    return this.applyChange(async (mutations) => {
      await deleteMutation(this.storage, mutationId);
      return mutations.filter(({ id }) => id !== mutationId);
    });
  }

  /** Runs changes one at a time, so that storage and memory apply them in the same order. */
  private applyChange(
    change: (mutations: readonly Mutation[]) => Promise<readonly Mutation[]>,
  ): Promise<void> {
    const result = this.lastChange.then(async () => {
      this.mutations = await change(this.mutations);
      for (const listener of this.listeners) listener();
    });
    // The caller receives a failure through `result`; the next change runs either way.
    this.lastChange = Promise.allSettled([result]);
    return result;
  }
}
