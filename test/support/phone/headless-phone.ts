import { randomUUID } from 'node:crypto';
import { getWeekRange, isDateInRange } from '@food-journal/core';
import { PROFILE_QUERY_KEY } from '@food-journal/mobile/features/account/profile-cache.ts';
import { openAccountScope } from '@food-journal/mobile/features/account/scope/account-scope.ts';
import { applyPendingMutations } from '@food-journal/mobile/features/journal/data/apply-pending-mutations.ts';
import { createWeekQuery } from '@food-journal/mobile/features/journal/data/week-query.ts';
import { createMemoryPhotoFiles } from './memory-photo-files.ts';
import { createMemoryStorage } from './memory-storage.ts';

/** The app's own outbox and cache without screens. Its storage and photo files outlive `restart`. */
export function createHeadlessPhone({ apiUrl, clock }) {
  const dependencies = {
    apiUrl,
    clock,
    generateId: randomUUID,
    photoFiles: createMemoryPhotoFiles(),
    storage: createMemoryStorage(),
  };
  let currentUser;

  const phone = {
    ...dependencies,
    scope: null,

    async signIn(user) {
      phone.scope?.close();
      currentUser = user;
      phone.scope = await openAccountScope(dependencies, { token: user.token, userId: user.id }, () => {});
    },

    restart: () => phone.signIn(currentUser),

    fetchProfile() {
      const { queryClient, api } = phone.scope;
      return queryClient.query({
        queryKey: PROFILE_QUERY_KEY,
        queryFn: () => api.callEndpoint('getProfile', {}),
      });
    },

    fetchWeek(localDate) {
      const query = createWeekQuery(phone.scope, currentUser.id, getWeekRange(localDate));
      return Promise.allSettled([phone.scope.queryClient.query({ ...query, staleTime: 0, retry: false })]);
    },

    /** The entries of the week of `localDate`, as a screen would show them. */
    listEntries(localDate) {
      const week = getWeekRange(localDate);
      const journal = phone.scope.queryClient.getQueryData(
        createWeekQuery(phone.scope, currentUser.id, week).queryKey,
      );
      return applyPendingMutations(journal?.entries ?? [], phone.scope.outbox.getMutations()).filter(
        (entry) => isDateInRange(entry.localDate, week),
      );
    },

    /** Retries at once, as on a reconnect, and resolves when the outbox satisfies `isSettled`. */
    waitForOutbox(isSettled = (mutations) => mutations.length === 0) {
      const { outbox } = phone.scope;
      return new Promise((resolve) => {
        const unsubscribe = outbox.subscribe(checkOutbox);
        function checkOutbox() {
          if (!isSettled(outbox.getMutations())) return;
          unsubscribe();
          resolve();
        }
        outbox.retryNow();
        checkOutbox();
      });
    },
  };
  return phone;
}
