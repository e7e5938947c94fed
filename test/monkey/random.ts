import type { RandomGenerator } from "@/lib/random";
import { calculateSum } from "@/lib/statistics";

export function pickItem<Item>(random: RandomGenerator, items: readonly Item[]): Item {
  return items[Math.floor(random() * items.length)];
}

/** Picks each item with a probability in proportion to its weight. */
export function pickWeightedItem<Item>(
  random: RandomGenerator,
  items: readonly Item[],
  getWeight: (item: Item) => number,
): Item {
  const weights = items.map(getWeight);
  let remainder = random() * calculateSum(weights);
  for (const [index, weight] of weights.entries()) {
    remainder -= weight;
    if (remainder < 0) return items[index];
  }
  return items[items.length - 1];
}
