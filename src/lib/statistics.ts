export interface WeightedValue {
  value: number;
  weight: number;
}

export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns NaN when `values` is empty. */
export function calculateMean(values: readonly number[]): number {
  return calculateSum(values) / values.length;
}

/** Interpolates linearly between ranks; `fraction` is in [0, 1]. Returns NaN when `values` is empty. */
export function calculateQuantile(values: readonly number[], fraction: number): number {
  const sorted = [...values].sort((left, right) => left - right);
  const rank = fraction * (sorted.length - 1);
  if (Number.isInteger(rank)) return sorted[rank] ?? NaN;
  const upperWeight = rank % 1;
  return (1 - upperWeight) * sorted[Math.floor(rank)] + upperWeight * sorted[Math.ceil(rank)];
}

/** Returns NaN when `values` is empty. */
export function calculateMedian(values: readonly number[]): number {
  return calculateQuantile(values, 0.5);
}

export function calculateTotalWeight(items: readonly { weight: number }[]): number {
  return items.reduce((sum, item) => sum + item.weight, 0);
}

/** Returns NaN when `items` is empty. */
export function calculateWeightedMean(items: readonly WeightedValue[]): number {
  const weightedSum = items.reduce((sum, item) => sum + item.weight * item.value, 0);
  return weightedSum / calculateTotalWeight(items);
}

/** Returns the lowest value at which half of the weight is reached, or NaN when `items` is empty. */
export function calculateWeightedMedian(items: readonly WeightedValue[]): number {
  let remainingWeight = calculateTotalWeight(items) / 2;
  for (const item of [...items].sort((left, right) => left.value - right.value)) {
    remainingWeight -= item.weight;
    if (remainingWeight <= 0) return item.value;
  }
  return NaN;
}
