/** Every order that is one move away: moving an item, swapping two, or reversing a stretch. */
export function* reorderings<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let from = 0; from < items.length; from++) {
    for (let to = from + 1; to < items.length; to++) {
      const [first, last] = [items[from]!, items[to]!];
      yield items.with(from, last).with(to, first);
      // For items next to each other, all four moves come to the same thing.
      if (to === from + 1) continue;
      yield items.toSpliced(from, 1).toSpliced(to, 0, first);
      yield items.toSpliced(to, 1).toSpliced(from, 0, last);
      yield items.map((item, at) => (at < from || at > to ? item : items[from + to - at]!));
    }
  }
}
