/** One unit of cost lowers a suggestion's log probability by this much. */
const COST_WEIGHT = 10;

/** A word that the user may mean, before its spelling and letter case are applied. */
export type Suggestion = {
  key: string;
  /** The natural logarithm of the word's probability after the previous word. */
  logProbability: number;
  /** How far the typed word is from this one, on the scale of `getEditCost`. */
  cost: number;
  /** How the user writes the word. Set only if the user's own data contributed it. */
  learnedSpelling?: string;
};

/** Returns the best suggestion for each key, best first. */
export function rankSuggestions(suggestions: readonly Suggestion[]): Suggestion[] {
  return [...suggestions]
    .sort((first, second) => getScore(second) - getScore(first))
    .filter(({ key }, index, ranked) => ranked.findIndex((other) => other.key === key) === index);
}

function getScore({ logProbability, cost }: Suggestion): number {
  return logProbability - COST_WEIGHT * cost;
}
