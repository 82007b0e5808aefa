import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number): number;
  pickElement<Element>(elements: readonly Element[]): Element;
  pickBoolean(truePercent: number): boolean;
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
  };
}
