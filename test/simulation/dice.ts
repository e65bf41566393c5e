import { hash } from 'node:crypto';
import { sumBy } from '@huoyuan/domain/collections';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export type Dice = ReturnType<typeof createDice>;

/** Each purpose has a stream of its own, so that one step's rolls do not shift another's. */
export function createDice(seed: number, purpose: string) {
  const generator = xoroshiro128plus(hash('sha256', `${seed} ${purpose}`, 'buffer').readInt32BE());
  const fraction = () => uniformFloat64(generator);
  const between = (min: number, max: number) => min + Math.floor(fraction() * (max - min + 1));

  return {
    between,
    chance: (probability: number) => fraction() < probability,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)],

    /** Up to `count` different items, in any order. */
    some<Item>(items: readonly Item[], count: number) {
      const left = [...items];
      const length = Math.min(count, left.length);
      return Array.from({ length }, () => left.splice(between(0, left.length - 1), 1)[0]);
    },

    weighted<Item>(choices: readonly (readonly [weight: number, item: Item])[]) {
      let roll = fraction() * sumBy(choices, ([weight]) => weight);
      return choices.find(([weight]) => (roll -= weight) < 0)![1];
    },
  };
}
