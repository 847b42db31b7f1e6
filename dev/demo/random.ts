import { createHash } from 'node:crypto';

export interface Random {
  /** A uniform value from `min` (inclusive) to `max` (exclusive). */
  getNumber(min: number, max: number): number;
  /** `true` with the given probability. */
  getBoolean(probability: number): boolean;
  /** A normally distributed value. */
  getNormal(mean: number, standardDeviation: number): number;
  pickItem<Item>(items: readonly [Item, ...Item[]]): Item;
}

/** A generator whose sequence depends only on `seed`. */
export function createRandom(seed: string): Random {
  let drawCount = 0;

  function getFraction(): number {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  return {
    getNumber: (min, max) => min + getFraction() * (max - min),
    getBoolean: (probability) => getFraction() < probability,
    // The Box-Muller transform.
    getNormal: (mean, standardDeviation) =>
      mean +
      standardDeviation * Math.sqrt(-2 * Math.log(1 - getFraction())) * Math.cos(2 * Math.PI * getFraction()),
    pickItem: (items) => items[Math.floor(getFraction() * items.length)] ?? items[0],
  };
}

/** A UUID that depends only on `seed`, so that filling the demo again inserts no second copy of a record. */
export function deriveId(seed: string): string {
  const digits = createHash('sha256').update(seed).digest('hex');
  return digits.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/, '$1-$2-4$3-8$4-$5');
}
