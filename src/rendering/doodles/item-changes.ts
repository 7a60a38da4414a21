function countCommonPrefix<Item>(first: readonly Item[], second: readonly Item[]): number {
  const index = first.findIndex((item, itemIndex) => item !== second[itemIndex]);
  return index === -1 ? first.length : index;
}

export function hasPrefix<Item>(items: readonly Item[], prefix: readonly Item[]): boolean {
  return countCommonPrefix(prefix, items) === prefix.length;
}

/** The items that were removed or added, and those from the first change in order on. Compares by identity. */
export function findChangedItems<Item>(previousItems: readonly Item[], nextItems: readonly Item[]): Item[] {
  const previousSet = new Set(previousItems);
  const nextSet = new Set(nextItems);
  const previousOrder = previousItems.filter((item) => nextSet.has(item));
  const nextOrder = nextItems.filter((item) => previousSet.has(item));
  const prefixLength = countCommonPrefix(previousOrder, nextOrder);
  return [
    ...previousItems.filter((item) => !nextSet.has(item)),
    ...nextItems.filter((item) => !previousSet.has(item)),
    ...new Set([...previousOrder.slice(prefixLength), ...nextOrder.slice(prefixLength)]),
  ];
}
