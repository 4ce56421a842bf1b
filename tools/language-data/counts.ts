export const SENTENCE_START = '<s>';

/** Counts by key. The key of an n-gram is its words joined with spaces. */
export type Counts = Map<string, number>;

export function addCount<Key>(counts: Map<Key, number>, key: Key, count = 1): void {
  counts.set(key, (counts.get(key) ?? 0) + count);
}

export function sumValues(values: Iterable<number>): number {
  let sum = 0;
  for (const value of values) sum += value;
  return sum;
}

/** Returns the `limit` keys with the highest counts, highest first. Ties keep their insertion order. */
export function selectTopKeys<Key>(counts: ReadonlyMap<Key, number>, limit: number): Key[] {
  return [...counts]
    .sort((first, second) => second[1] - first[1])
    .slice(0, limit)
    .map(([key]) => key);
}

/** Returns the counts of words, bigrams and so on up to `maxOrder`. N-grams include the sentence start. */
export function countNgrams(sentences: Iterable<readonly string[]>, maxOrder: number): Counts[] {
  const countsByOrder = Array.from({ length: maxOrder }, (): Counts => new Map());
  for (const sentence of sentences) {
    const words = [SENTENCE_START, ...sentence];
    for (let end = 2; end <= words.length; end++) {
      for (let order = 1; order <= Math.min(maxOrder, end); order++) {
        addCount(countsByOrder[order - 1], words.slice(end - order, end).join(' '));
      }
    }
  }
  return countsByOrder;
}
