import {uniformFloat64} from 'pure-rand/distribution/uniformFloat64';
import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {mersenne} from 'pure-rand/generator/mersenne';

export interface SeededRandom {
  /** From 0 up to, but not including, 1. */
  nextFloat(): number;
  /** Both bounds are inclusive. */
  nextInt(min: number, max: number): number;
  nextBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
  shuffleItems<Item>(items: readonly Item[]): Item[];
}

export function createSeededRandom(seed: number): SeededRandom {
  const generator = mersenne(seed);
  const nextFloat = () => uniformFloat64(generator);
  const nextInt = (min: number, max: number) => uniformInt(generator, min, max);
  return {
    nextFloat,
    nextInt,
    nextBoolean: probability => nextFloat() < probability,
    pickItem: <Item>(items: readonly Item[]) =>
      items[nextInt(0, items.length - 1)] as Item,
    shuffleItems: items =>
      items
        .map(item => ({item, rank: nextFloat()}))
        .sort((a, b) => a.rank - b.rank)
        .map(({item}) => item),
  };
}
