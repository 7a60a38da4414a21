/** Returns a copy of `map` with `key` set, or without it when `value` is undefined. */
export function replaceEntry<Key, Value>(map: ReadonlyMap<Key, Value>, key: Key, value?: Value): Map<Key, Value> {
  const copy = new Map(map);
  if (value === undefined) {
    copy.delete(key);
  } else {
    copy.set(key, value);
  }
  return copy;
}

export function groupBy<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item)) ?? [];
    group.push(item);
    groups.set(getKey(item), group);
  }
  return groups;
}
