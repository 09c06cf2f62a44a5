export function groupByKey<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Orders by code point, which suits ids and ISO dates. `localeCompare` is slow on Hermes. */
export function compareStrings(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}

/** The keys whose value was added, replaced or removed. */
export function findChangedKeys<Key>(
  previousMap: ReadonlyMap<Key, unknown>,
  map: ReadonlyMap<Key, unknown>,
): Key[] {
  const changedKeys: Key[] = [];
  if (map === previousMap) {
    return changedKeys;
  }
  map.forEach((value, key) => {
    if (value !== previousMap.get(key)) {
      changedKeys.push(key);
    }
  });
  previousMap.forEach((_value, key) => {
    if (!map.has(key)) {
      changedKeys.push(key);
    }
  });
  return changedKeys;
}

export function hasSameItems(left: readonly unknown[], right: readonly unknown[]): boolean {
  return (
    left === right ||
    (left.length === right.length && left.every((item, index) => Object.is(item, right[index])))
  );
}
