export function sumBy<T>(items: readonly T[], getValue: (item: T) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the first item with the highest value. `items` must not be empty. */
export function maxBy<T>(items: readonly T[], getValue: (item: T) => number): T {
  return items.reduce((best, item) => (getValue(item) > getValue(best) ? item : best));
}

/** Returns 0 when the total weight is 0. */
export function computeWeightedMean<T>(
  items: readonly T[],
  getValue: (item: T) => number,
  getWeight: (item: T) => number,
): number {
  return sumBy(items, (item) => getValue(item) * getWeight(item)) / (sumBy(items, getWeight) || 1);
}

/** Returns 0 when `items` is empty. */
export function computeWeightedMedian<T>(
  items: readonly T[],
  getValue: (item: T) => number,
  getWeight: (item: T) => number,
): number {
  let remainingWeight = sumBy(items, getWeight) / 2;
  for (const item of items.toSorted((left, right) => getValue(left) - getValue(right))) {
    remainingWeight -= getWeight(item);
    if (remainingWeight <= 0) return getValue(item);
  }
  return 0;
}
