import type { Mutation } from './mutation.ts';

/** Returns those of `mutations` (oldest first) that are not rejected and wait for no other mutation. */
export function findUnblockedMutations(mutations: readonly Mutation[]): Mutation[] {
  const queuedIds = new Set(mutations.map((mutation) => mutation.id));
  const rejectedIds = new Set<string>();
  const heldKeys = new Set<string>();
  const unblockedMutations: Mutation[] = [];

  for (const mutation of mutations) {
    const { id, rejectionCode, orderingKeys, precedingKeys = [], requiredIds = [] } = mutation;
    // A mutation that waits for the user holds no key, so it blocks only those that require it.
    if (rejectionCode !== undefined || requiredIds.some((requiredId) => rejectedIds.has(requiredId))) {
      rejectedIds.add(id);
      continue;
    }
    const isBlocked =
      requiredIds.some((requiredId) => queuedIds.has(requiredId)) ||
      [...orderingKeys, ...precedingKeys].some((key) => heldKeys.has(key));
    if (!isBlocked) unblockedMutations.push(mutation);
    for (const key of orderingKeys) heldKeys.add(key);
  }
  return unblockedMutations;
}
