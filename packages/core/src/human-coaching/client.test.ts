import { expect, test } from 'vitest';
import {
  compareClients,
  findNextClient,
  matchesClientFilter,
  matchesClientSearch,
  type ClientSummary,
} from './client.ts';

function buildClient(fields: Partial<ClientSummary>): ClientSummary {
  return {
    linkId: 'link',
    userId: 'user',
    name: 'Maya',
    linkedAt: '2026-12-01T12:00:00.000Z',
    coversBilling: true,
    sharedFrom: null,
    unreadMessageCount: 0,
    newEntryCount: 0,
    lastEntry: null,
    recentPhotos: [],
    ...fields,
  };
}

test('orders clients by unread messages, then new entries, then name', () => {
  const clients = [
    buildClient({ name: 'Ben' }),
    buildClient({ name: 'Cleo', newEntryCount: 9 }),
    buildClient({ name: 'Ada' }),
    buildClient({ name: 'Dev', unreadMessageCount: 1 }),
  ];

  expect(clients.sort(compareClients).map(({ name }) => name)).toEqual(['Dev', 'Cleo', 'Ada', 'Ben']);
});

test.each([
  { localDate: '2027-01-12', isInactive: false },
  { localDate: '2027-01-11', isInactive: true },
])('on 14 January, a last entry on $localDate gives isInactive $isInactive', ({ localDate, isInactive }) => {
  const client = buildClient({
    lastEntry: { localDate, occurredAt: `${localDate}T12:00:00.000Z`, utcOffsetMinutes: 0 },
  });

  expect(matchesClientFilter(client, 'inactive', '2027-01-14')).toBe(isInactive);
});

test('counts a client without entries as inactive', () => {
  expect(matchesClientFilter(buildClient({ lastEntry: null }), 'inactive', '2027-01-14')).toBe(true);
});

test('does not count a client who linked 2 days ago as inactive', () => {
  const client = buildClient({ lastEntry: null, linkedAt: '2027-01-12T12:00:00.000Z' });

  expect(matchesClientFilter(client, 'inactive', '2027-01-14')).toBe(false);
});

test('matches a name regardless of case and accents', () => {
  expect(matchesClientSearch(buildClient({ name: 'Zoë Müller' }), ' zoe mu')).toBe(true);
});

test('skips the current client and clients without new entries when finding the next client', () => {
  const clients = [
    buildClient({ linkId: 'current', newEntryCount: 3 }),
    buildClient({ linkId: 'reviewed' }),
    buildClient({ linkId: 'next', newEntryCount: 1 }),
  ];

  expect(findNextClient(clients, 'current')?.linkId).toBe('next');
});
