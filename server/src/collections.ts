/** Returns the value of a key that the caller knows is in `map`. */
export function getRequiredValue<Key, Value>(
  map: ReadonlyMap<Key, Value>,
  key: Key,
): Value {
  const value = map.get(key);
  if (value === undefined) {
    throw new Error('A required key is missing from the map');
  }
  return value;
}

/** Returns the first item of a list that the caller knows is not empty. */
export function getFirstItem<Item>(items: readonly Item[]): Item {
  const [item] = items;
  if (item === undefined) {
    throw new Error('Expected at least one item');
  }
  return item;
}

export function groupItemsBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}
