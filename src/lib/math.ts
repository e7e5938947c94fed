export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns the remainder in [0, `divisor`), also for a negative `dividend`. */
export function calculateModulo(dividend: number, divisor: number): number {
  return ((dividend % divisor) + divisor) % divisor;
}

/** Returns the integers from `start` up to, and not including, `end`. */
export function createRange(start: number, end: number): number[] {
  return Array.from({ length: end - start }, (_, index) => start + index);
}

/** Rounds as `toFixed` does, so the result agrees with the number that is shown. */
export function roundToDigits(value: number, fractionDigits: number): number {
  return Number(value.toFixed(fractionDigits));
}

/** Returns the first item with the highest value. `items` must not be empty. */
export function findMaximumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item {
  const values = items.map(getValue);
  const maximum = values.reduce((highest, value) => Math.max(highest, value), -Infinity);
  return items[values.indexOf(maximum)];
}

/** Returns the first item with the lowest value. `items` must not be empty. */
export function findMinimumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item {
  return findMaximumBy(items, (item) => -getValue(item));
}
