export type NonEmptyList<Item> = [Item, ...Item[]];

/** Returns `NaN` for an empty list. */
export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns `NaN` for an empty list. */
export function computeMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (values.length - 1) / 2;
  return computeMean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}

/** Groups `items` by key. Keys and items keep the order of their first occurrence. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, NonEmptyList<Item>> {
  const groups = new Map<Key, NonEmptyList<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group === undefined) groups.set(key, [item]);
    else group.push(item);
  }
  return groups;
}
