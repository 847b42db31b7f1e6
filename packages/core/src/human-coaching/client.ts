import type { EntryBase, MealPhoto } from '../journal/entry.ts';
import { getDaysBetween, getLocalDate, type LocalDate } from '../time/local-date.ts';

export const CLIENT_FILTERS = ['all', 'unread', 'new_entries', 'inactive'] as const;
export const RECENT_PHOTO_COUNT = 5;
/** `newEntryCount` stops here, so that the client list's cost does not depend on the backlog. */
export const MAX_NEW_ENTRY_COUNT = 100;

const INACTIVE_AFTER_DAYS = 3;

export type ClientFilter = (typeof CLIENT_FILTERS)[number];

/** A row of the coach's client list. No field reflects a private entry. */
export interface ClientSummary {
  linkId: string;
  userId: string;
  name: string;
  linkedAt: string;
  coversBilling: boolean;
  sharedFrom: LocalDate | null;
  unreadMessageCount: number;
  newEntryCount: number;
  lastEntry: Pick<EntryBase, 'occurredAt' | 'utcOffsetMinutes' | 'localDate'> | null;
  /** Newest first. */
  recentPhotos: MealPhoto[];
}

/** The entries shared since the coach's last review. */
export interface ClientReview {
  /** The instant of this snapshot. Marking it reviewed leaves later entries new. */
  snapshotAt: string;
  /** Newest first. */
  days: { localDate: LocalDate; newEntryIds: string[] }[];
}

/** Orders by unread messages, then new entries, then name. */
export function compareClients(first: ClientSummary, second: ClientSummary): number {
  return (
    second.unreadMessageCount - first.unreadMessageCount ||
    second.newEntryCount - first.newEntryCount ||
    first.name.localeCompare(second.name)
  );
}

export function hasJoinedRecently({ linkedAt }: ClientSummary, today: LocalDate): boolean {
  return getDaysBetween(getLocalDate(linkedAt, 0), today) < INACTIVE_AFTER_DAYS;
}

function hasRecentEntry({ lastEntry }: ClientSummary, today: LocalDate): boolean {
  return lastEntry !== null && getDaysBetween(lastEntry.localDate, today) < INACTIVE_AFTER_DAYS;
}

export function matchesClientFilter(client: ClientSummary, filter: ClientFilter, today: LocalDate): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'unread':
      return client.unreadMessageCount > 0;
    case 'new_entries':
      return client.newEntryCount > 0;
    case 'inactive':
      return !hasRecentEntry(client, today) && !hasJoinedRecently(client, today);
  }
}

function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** Ignores case and accents. */
export function matchesClientSearch(client: ClientSummary, searchText: string): boolean {
  return normalizeName(client.name).includes(normalizeName(searchText));
}

/** Returns the first client with new entries other than the one of `currentLinkId`. */
export function findNextClient(clients: ClientSummary[], currentLinkId: string): ClientSummary | undefined {
  return clients.find((client) => client.linkId !== currentLinkId && client.newEntryCount > 0);
}
