import { createPersistedKey } from '../../../storage/query-persister.ts';

// Only the signed-in user's own data is persisted; on a coach's phone, a client's data never is.
export const COACH_LINKS_KEY = createPersistedKey('coach-links');
export const OWN_FEEDBACK_KEY = createPersistedKey('coach-feedback');
export const CLIENT_FEEDBACK_KEY = ['client-feedback'] as const;
export const CLIENTS_KEY = ['clients'] as const;
export const INVITES_KEY = ['invites'] as const;
export const UNREAD_COUNT_KEY = ['unread-message-count'] as const;

export function getThreadKey(linkId: string) {
  return ['coach-thread', linkId] as const;
}

export function getNewestThreadPageKey(linkId: string) {
  return createPersistedKey('coach-thread-page', linkId);
}
