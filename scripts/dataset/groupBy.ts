/** `Map.groupBy` requires Node 21. */
export function groupBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Map<string, [Item, ...Item[]]> {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function getRecordKey<Item>(record: Item, columns: readonly (keyof Item)[]): string {
  return JSON.stringify(columns.map((column) => record[column]));
}

/** Returns the groups of `records` with equal values in `columns`, in order of first appearance. */
export function groupByColumns<Item>(
  records: readonly Item[],
  columns: readonly (keyof Item)[],
): [Item, ...Item[]][] {
  return [...groupBy(records, (record) => getRecordKey(record, columns)).values()];
}
