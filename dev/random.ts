import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const RESOLUTION = 2 ** 32;

export type Random = ReturnType<typeof createRandom>;

/** A seeded generator for sample data, simulations and benchmarks. */
export function createRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  // Nearby seeds start with similar output, which a jump removes.
  generator.unsafeJump?.();

  /** Both bounds are inclusive. */
  function drawInteger(min: number, max: number): number {
    return unsafeUniformIntDistribution(min, max, generator);
  }

  return {
    drawInteger,
    /** From 0 inclusive to 1 exclusive. */
    drawFraction: () => drawInteger(0, RESOLUTION - 1) / RESOLUTION,
    drawItem: <Item>(items: readonly Item[]) => items[drawInteger(0, items.length - 1)] as Item,
  };
}
