/** As `Map.groupBy`, which Node 20 and Hermes lack. */
export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

/** The item that is least by the first measure on which items differ. */
export function leastBy<Item>(items: readonly Item[], ...measures: ((item: Item) => number)[]): Item | undefined {
  const isLess = (a: Item, b: Item): boolean => {
    const deciding = measures.find((measure) => measure(a) !== measure(b));
    return deciding !== undefined && deciding(a) < deciding(b);
  };
  return items.reduce<Item | undefined>((least, item) => (!least || isLess(item, least) ? item : least), undefined);
}
