import {sumBy} from '@dueback/domain/collections';
import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';

const MAX_SEED = 2 ** 31 - 1;

export interface Random {
  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number): number;
  pickElement<Element>(elements: readonly Element[]): Element;
  pickBoolean(truePercent: number): boolean;
  /** Each `weight` is a non-negative integer, and at least one is positive. */
  pickWeighted<Element extends {weight: number}>(
    elements: readonly Element[],
  ): Element;
  /** Returns a generator whose sequence does not depend on later calls to this one. */
  forkGenerator(): Random;
}

/** The same `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  const pickInteger = (min: number, max: number): number =>
    uniformInt(generator, min, max);
  return {
    pickInteger,
    pickElement: <Element>(elements: readonly Element[]) =>
      elements[pickInteger(0, elements.length - 1)] as Element,
    pickBoolean: truePercent => pickInteger(1, 100) <= truePercent,
    pickWeighted<Element extends {weight: number}>(
      elements: readonly Element[],
    ) {
      let remainingWeight = pickInteger(
        1,
        sumBy(elements, ({weight}) => weight),
      );
      return elements.find(
        ({weight}) => (remainingWeight -= weight) <= 0,
      ) as Element;
    },
    forkGenerator: () => createRandom(pickInteger(0, MAX_SEED)),
  };
}
