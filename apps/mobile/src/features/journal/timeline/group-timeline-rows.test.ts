import { buildEntry } from '@food-journal/core';
import { buildNewEntry } from '@food-journal/test/support/entries.ts';
import { expect, test } from 'vitest';
import { groupTimelineRows } from './group-timeline-rows.ts';

test('puts only consecutive water entries in one row, newest first', () => {
  const entries = ['water', 'mood', 'water', 'water'].map((type, hour) =>
    buildEntry(buildNewEntry(type, { occurredAt: `2027-01-14T0${hour}:00:00.000Z` })),
  );

  const rows = groupTimelineRows(entries);

  expect(rows).toEqual([[entries[3], entries[2]], [entries[1]], [entries[0]]]);
});
