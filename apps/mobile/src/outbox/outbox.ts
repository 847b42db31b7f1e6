import { hasErrorCode, isPermanentFailure } from '../api/request-error.ts';
import { findUnblockedMutations } from './mutation-order.ts';
import type { MutationQueue } from './mutation-queue.ts';
import type { Mutation, MutationDraft, MutationHandler, MutationHandlers, MutationName } from './mutation.ts';
import { getRetryDelayMs } from './retry-delay.ts';

// Uploads have their own limit, so that a slow upload delays no other mutation.
const MAX_CONCURRENT_UPLOAD_COUNT = 2;
const MAX_CONCURRENT_REQUEST_COUNT = 4;

type TimeoutId = ReturnType<typeof setTimeout>;

/**
 * Sends each queued mutation at least once, in the order that its keys require; the server applies it once.
 * A temporary failure is retried without limit. A permanent one leaves the mutation queued as rejected.
 */
export class Outbox {
  private readonly inFlightMutations = new Set<Mutation>();
  private readonly failureCounts = new Map<string, number>();
  private readonly retryTimeouts = new Map<string, TimeoutId>();
  private readonly undoTimeouts = new Map<string, TimeoutId>();
  private readonly failureListeners = new Set<() => void>();
  private isRunning = false;

  constructor(
    private readonly queue: MutationQueue,
    // A getter, because a handler can itself use the outbox.
    private readonly getHandlers: () => MutationHandlers,
  ) {}

  readonly getMutations = (): readonly Mutation[] => this.queue.getMutations();

  readonly subscribe = (listener: () => void): (() => void) => this.queue.subscribe(listener);

  /** Whether an attempt to send the mutation has failed temporarily since the last `retryNow`. */
  hasFailedAttempt(mutationId: string): boolean {
    return this.failureCounts.has(mutationId);
  }

  /** Calls `listener` when a result of `hasFailedAttempt` can have changed. */
  readonly subscribeToFailures = (listener: () => void): (() => void) => {
    this.failureListeners.add(listener);
    return () => this.failureListeners.delete(listener);
  };

  start(): void {
    this.isRunning = true;
    this.sendUnblockedMutations();
  }

  /** Starts no further request. The mutations stay stored. */
  stop(): void {
    this.isRunning = false;
    clearTimeouts(this.retryTimeouts);
    clearTimeouts(this.undoTimeouts);
  }

  /** Resolves once every draft is stored, without waiting for the network. A storage failure releases them all. */
  async enqueue(...drafts: MutationDraft[]): Promise<void> {
    try {
      await this.queue.append(drafts);
    } catch (error) {
      for (const draft of drafts) await this.getHandler(draft).release?.(draft);
      throw error;
    }
    this.sendUnblockedMutations();
  }

  /** Like `enqueue`, but `undo` can remove the mutation for `undoWindowMs`. A restart ends the window. */
  enqueueWithUndo(draft: MutationDraft, undoWindowMs: number): Promise<void> {
    this.delayMutation(this.undoTimeouts, draft.id, undoWindowMs);
    return this.enqueue(draft);
  }

  /** Removes a mutation whose undo window is open, and returns whether it was. */
  async undo(mutationId: string): Promise<boolean> {
    if (!this.undoTimeouts.has(mutationId)) return false;
    clearTimeout(this.undoTimeouts.get(mutationId));
    await this.discard(mutationId);
    this.undoTimeouts.delete(mutationId);
    return true;
  }

  /** Removes a mutation and those that require it. A request that is in flight can still take effect. */
  async discard(mutationId: string): Promise<void> {
    const dependents = this.getMutations().filter(({ requiredIds }) => requiredIds?.includes(mutationId));
    for (const { id } of dependents) await this.discard(id);

    const mutation = this.getMutations().find(({ id }) => id === mutationId);
    if (mutation) await this.removeMutation(mutation);
    this.sendUnblockedMutations();
  }

  /** Sends a rejected mutation again. `draft` has its id, and its original or corrected input. */
  async resubmit(draft: MutationDraft): Promise<void> {
    await this.queue.replace(draft, undefined);
    this.sendUnblockedMutations();
  }

  /** Ends every backoff, for use when the connection or the app returns. */
  retryNow(): void {
    clearTimeouts(this.retryTimeouts);
    this.failureCounts.clear();
    this.notifyFailureListeners();
    this.sendUnblockedMutations();
  }

  private sendUnblockedMutations(): void {
    if (!this.isRunning) return;
    for (const mutation of findUnblockedMutations(this.getMutations())) {
      if (this.canSend(mutation)) void this.attemptMutation(mutation);
    }
  }

  private canSend(mutation: Mutation): boolean {
    if (this.retryTimeouts.has(mutation.id) || this.undoTimeouts.has(mutation.id)) return false;
    const similarMutations = [...this.inFlightMutations].filter(
      (other) => isUpload(other) === isUpload(mutation),
    );
    const maxCount = isUpload(mutation) ? MAX_CONCURRENT_UPLOAD_COUNT : MAX_CONCURRENT_REQUEST_COUNT;
    return similarMutations.length < maxCount && similarMutations.every(({ id }) => id !== mutation.id);
  }

  private async attemptMutation(mutation: Mutation): Promise<void> {
    this.inFlightMutations.add(mutation);
    try {
      await this.sendMutation(mutation);
      this.failureCounts.delete(mutation.id);
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated')) this.stop();
      const failureCount = (this.failureCounts.get(mutation.id) ?? 0) + 1;
      this.failureCounts.set(mutation.id, failureCount);
      if (this.isRunning) this.delayMutation(this.retryTimeouts, mutation.id, getRetryDelayMs(failureCount));
    }
    this.inFlightMutations.delete(mutation);
    this.notifyFailureListeners();
    this.sendUnblockedMutations();
  }

  /** Resolves when the mutation is sent or rejected, and throws when it must be retried. */
  private async sendMutation(mutation: Mutation): Promise<void> {
    try {
      await this.getHandler(mutation).send(mutation);
    } catch (error) {
      if (!isPermanentFailure(error)) throw error;
      await this.queue.replace(mutation, error.code);
      return;
    }
    // After stop(), the response may not have reached the stored cache, so the next start sends it again.
    if (this.isRunning) await this.removeMutation(mutation);
  }

  private async removeMutation(mutation: Mutation): Promise<void> {
    await this.queue.remove(mutation.id);
    await this.getHandler(mutation).release?.(mutation);
  }

  private notifyFailureListeners(): void {
    for (const listener of this.failureListeners) listener();
  }

  private getHandler<Name extends MutationName>({ name }: { name: Name }): MutationHandler<Name> {
    return this.getHandlers()[name];
  }

  private delayMutation(timeouts: Map<string, TimeoutId>, mutationId: string, delayMs: number): void {
    const timeoutId = setTimeout(() => {
      timeouts.delete(mutationId);
      this.sendUnblockedMutations();
    }, delayMs);
    timeouts.set(mutationId, timeoutId);
  }
}

function isUpload(mutation: Mutation): boolean {
  return mutation.name === 'uploadPhoto';
}

function clearTimeouts(timeouts: Map<string, TimeoutId>): void {
  for (const timeoutId of timeouts.values()) clearTimeout(timeoutId);
  timeouts.clear();
}
