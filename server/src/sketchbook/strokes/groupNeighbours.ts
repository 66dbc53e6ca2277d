/** Splits a list wherever two neighbours do not belong together. */
export function groupNeighbours<Item>(
  items: readonly Item[],
  belongTogether: (earlier: Item, later: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  for (const [index, item] of items.entries()) {
    if (index > 0 && belongTogether(items[index - 1], item)) groups[groups.length - 1].push(item);
    else groups.push([item]);
  }
  return groups;
}
