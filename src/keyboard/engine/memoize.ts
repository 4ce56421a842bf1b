/** Returns `computeValue` with a cache of the `capacity` most recently used results. */
export function memoizeRecent<Value extends object>(
  capacity: number,
  computeValue: (key: string) => Value,
): (key: string) => Value {
  const valuesByKey = new Map<string, Value>();
  return (key) => {
    const value = valuesByKey.get(key) ?? computeValue(key);
    // A Map iterates in insertion order, so its first key is the least recently used.
    valuesByKey.delete(key);
    valuesByKey.set(key, value);
    if (valuesByKey.size > capacity) valuesByKey.delete(valuesByKey.keys().next().value!);
    return value;
  };
}
