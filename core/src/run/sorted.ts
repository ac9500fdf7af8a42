/** How many items pass the test, where all that pass come before all that fail. */
export function countWhile<Item>(items: readonly Item[], passes: (item: Item) => boolean): number {
  let low = 0;
  let high = items.length;
  // Most look-ups are for the newest item, so the search tries the end first.
  for (let middle = high - 1; low < high; middle = (low + high) >>> 1) {
    if (passes(items[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The samples from Start to Finish, oldest first. */
export function during<Sample extends { t: number }>(
  { startedAt, endedAt }: { startedAt: number; endedAt: number },
  samples: readonly Sample[],
): Sample[] {
  return samples.filter(({ t }) => t >= startedAt && t <= endedAt).sort((a, b) => a.t - b.t);
}

/** Each item with the one after it. */
export function pairsOf<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}
