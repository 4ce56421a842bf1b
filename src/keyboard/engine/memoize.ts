/**
 * Returns `computeValue` with a cache that holds at least the `capacity` most recently used results, and at
 * most twice as many. It evicts a whole generation at once, which is far cheaper than exact LRU order.
 */
export function memoizeRecent<Value extends object | number>(
  capacity: number,
  computeValue: (key: string) => Value,
): (key: string) => Value {
  let newGeneration = new Map<string, Value>();
  let oldGeneration = new Map<string, Value>();
  return (key) => {
    const cachedValue = newGeneration.get(key);
    if (cachedValue !== undefined) return cachedValue;

    const value = oldGeneration.get(key) ?? computeValue(key);
    if (newGeneration.size >= capacity) {
      oldGeneration = newGeneration;
      newGeneration = new Map();
    }
    newGeneration.set(key, value);
    return value;
  };
}
