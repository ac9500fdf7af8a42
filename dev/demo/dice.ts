import { createHash } from 'node:crypto';

/** Chance that comes out the same each time that the demo is seeded. */
export interface Dice {
  between: (low: number, high: number) => number;
  chance: (likelihood: number) => boolean;
  pick: <Item>(items: readonly Item[]) => Item;
}

export function diceFor(subject: string): Dice {
  let state = createHash('sha256').update(subject).digest().readUInt32BE();
  const between: Dice['between'] = (low, high) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return low + ((high - low) * state) / 2 ** 32;
  };
  return {
    between,
    chance: (likelihood) => between(0, 1) < likelihood,
    pick: <Item>(items: readonly Item[]) => items[Math.floor(between(0, items.length))] as Item,
  };
}
