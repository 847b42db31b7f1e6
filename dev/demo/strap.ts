import { MINUTE_MS, type Clock, type Entry } from '@food-journal/core';
import { FAKE_STRAP_TOKENS } from '@food-journal/fakes/server/strap-source.ts';
import type { ServerDependencies } from '@food-journal/server/dependencies.ts';
import { saveConnection } from '@food-journal/server/features/strap/queries.ts';
import type { StrapRecord } from '@food-journal/server/features/strap/strap-source.ts';
import { syncStrap } from '@food-journal/server/features/strap/sync-strap.ts';
import { encryptTokens } from '@food-journal/server/features/strap/token-encryption.ts';
import { generateJournal } from './journal.ts';

const STRAP_WEARER_SEED = 'strap-wearer';
const STRAP_WEARER_DAY_COUNT = 180;
const STRAP_SPORT_NAMES = ['Running', 'Cycling'];

/** Generates the journal that matches the fake strap's records, without the entries that a sync imports. */
export function generateStrapWearerJournal(clock: Clock): Entry[] {
  const entries = generateJournal(clock, STRAP_WEARER_SEED, STRAP_WEARER_DAY_COUNT);
  return entries.filter((entry) => convertToStrapRecord(entry) === null);
}

export function generateStrapRecords(clock: Clock): StrapRecord[] {
  const entries = generateJournal(clock, STRAP_WEARER_SEED, STRAP_WEARER_DAY_COUNT);
  return entries.flatMap((entry) => convertToStrapRecord(entry) ?? []);
}

/** Connects the user to the fake strap and imports its records. */
export async function connectDemoStrap(dependencies: ServerDependencies, userId: string): Promise<void> {
  await saveConnection(dependencies.database, {
    userId,
    encryptedTokens: encryptTokens(dependencies.config.secretKey, userId, FAKE_STRAP_TOKENS),
    isDisconnected: false,
    syncRequestedAt: dependencies.clock.getCurrentTime().toISOString(),
    lastSyncAt: null,
    isSyncPending: true,
  });
  await syncStrap(dependencies, userId);
}

function convertToStrapRecord(entry: Entry): StrapRecord | null {
  const commonFields = {
    externalId: entry.id,
    startedAt: entry.occurredAt,
    utcOffsetMinutes: entry.utcOffsetMinutes,
  };
  if (entry.type === 'sleep') return { ...commonFields, type: 'sleep', endedAt: entry.endedAt };
  if (entry.type !== 'movement' || !STRAP_SPORT_NAMES.includes(entry.kind)) return null;
  const endedAt = new Date(Date.parse(entry.occurredAt) + entry.durationMinutes * MINUTE_MS).toISOString();
  return { ...commonFields, type: 'workout', endedAt, sportName: entry.kind };
}
