import { compareEntries, type Entry } from '@food-journal/core';

export type TimelineRow<Item> = [newestEntry: Item, ...olderEntries: Item[]];

/** Orders entries newest first, one to a row, except that consecutive water entries share a row. */
export function groupTimelineRows<Item extends Entry>(entries: readonly Item[]): TimelineRow<Item>[] {
  const rows: TimelineRow<Item>[] = [];
  for (const entry of [...entries].sort(compareEntries)) {
    const lastRow = rows.at(-1);
    if (entry.type === 'water' && lastRow?.[0].type === 'water') lastRow.push(entry);
    else rows.push([entry]);
  }
  return rows;
}
