import { memoizeRecent } from '../memoize';
import { findGuesses, type GuessKind } from './guesses';
import type { Reading } from './lexicon';
import type { UrduModels } from './models';
import { GUESS } from './weights';

const MAX_MATCH_COUNT = 14;
/** Phrase matching rereads the last tokens on every key, and most words start with the same few letters. */
const CACHE_SIZE = 256;
const STRETCHED_LETTER = /(.)\1{2,}/g;

/** A reading of a token, without context. Here `probability` is P(urdu | roman). */
export type Match = Reading & { kind: 'known' | GuessKind };

export function coversWholeToken({ kind }: Pick<Match, 'kind'>): boolean {
  return kind !== 'completion';
}

/** Merges what the lexicon knows of a token with the engine's guesses. */
export class TokenReader {
  private readonly models: UrduModels;

  constructor(models: UrduModels) {
    this.models = models;
  }

  /** Returns the matches for a token of the letters a–z, likeliest first. */
  readonly readToken = memoizeRecent(CACHE_SIZE, (token): readonly Match[] =>
    this.findMatches(this.shortenStretchedLetters(token)),
  );

  readWholeToken(token: string): Match[] {
    return this.readToken(token).filter(coversWholeToken);
  }

  /** `plzzzz` → `plz`, and `gooood` → `good`. */
  private shortenStretchedLetters(token: string): string {
    const doubled = token.replace(STRETCHED_LETTER, '$1$1');
    if (doubled === token) return token;
    const forms = [token, doubled, token.replace(STRETCHED_LETTER, '$1')];
    return forms.find((form) => this.models.lexicon.findReadings(form).length > 0) ?? doubled;
  }

  private findMatches(token: string): Match[] {
    const matchByText = new Map<string, Match>();
    const readings = this.models.lexicon.findReadings(token);
    const total = readings.reduce((sum, { probability }) => sum + probability, GUESS.totalProbability);
    for (const { text, wordIds, probability } of readings) {
      matchByText.set(text, { text, wordIds, probability: probability / total, kind: 'known' });
    }

    const guesses = findGuesses(this.models, token);
    const weights = guesses.map(({ score }) => Math.exp(score));
    const scale = GUESS.totalProbability / total / weights.reduce((sum, weight) => sum + weight, 0);
    guesses.forEach(({ text, wordIds, kind }, index) => {
      const probability = weights[index] * scale;
      const match = matchByText.get(text);
      if (!match) matchByText.set(text, { text, wordIds, probability, kind });
      else if (kind !== 'completion') match.probability += probability;
    });

    return [...matchByText.values()]
      .sort((first, second) => second.probability - first.probability)
      .filter((match, rank) => !this.isOffensive(match) || wasTypedInFull(match, rank))
      .slice(0, MAX_MATCH_COUNT);
  }

  private isOffensive({ wordIds }: Match): boolean {
    return wordIds.some((wordId) => this.models.languageModel.isOffensive(wordId));
  }
}

function wasTypedInFull({ kind }: Match, rank: number): boolean {
  return kind === 'known' || (kind === 'spelling' && rank === 0);
}
