export interface Random {
  /** Returns an integer from 0 to `limit - 1`. */
  nextInteger: (limit: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

/** A linear congruential generator, so that one `seed` always produces the same data. */
export function createRandom(seed: number): Random {
  let state = seed >>> 0;

  function nextInteger(limit: number): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[nextInteger(items.length)];
    if (item === undefined) throw new Error('pickItem requires a non-empty items array');
    return item;
  }

  return { nextInteger, pickItem };
}
