import { containsUrduLetter } from '../orthography';
import type {
  Candidate,
  LearnedVocabulary,
  PhraseMatch,
  PredictionQuery,
  ReadLanguageFile,
  RevisionQuery,
  UrduEngine,
  WordQuery,
} from '../types';
import { predictWords } from '../word-prediction';
import { findRevision } from './context-scoring';
import type { UrduData } from './data';
import { loadModels, type UrduModels } from './models';
import { PhraseMatcher } from './phrases';
import { rankCandidates } from './ranking';
import { TokenReader } from './token-reader';
import { CONTEXT } from './weights';

const LEARNED_COMPLETION_COUNT = 1;
/** One letter is usually the start of a longer word, and would make the committed word flicker. */
const MIN_REVISING_TOKEN_LENGTH = 2;

export function createUrduEngine(
  readLanguageFile: ReadLanguageFile,
  learnedVocabulary: LearnedVocabulary,
): UrduEngine {
  return new StatisticalUrduEngine(loadModels(readLanguageFile('urdu') as UrduData), learnedVocabulary);
}

class StatisticalUrduEngine implements UrduEngine {
  private readonly models: UrduModels;
  private readonly vocabulary: LearnedVocabulary;
  private readonly tokenReader: TokenReader;
  private readonly phraseMatcher: PhraseMatcher;

  constructor(models: UrduModels, vocabulary: LearnedVocabulary) {
    this.models = models;
    this.vocabulary = vocabulary;
    this.tokenReader = new TokenReader(models);
    this.phraseMatcher = new PhraseMatcher(models, this.tokenReader);
  }

  transliterateWord({ typedWord, previousWords, limit }: WordQuery): Candidate[] {
    const token = typedWord.toLowerCase();
    const learnedCompletions = this.vocabulary.findCompletions(token, LEARNED_COMPLETION_COUNT);
    return rankCandidates(this.models.languageModel, {
      matches: this.tokenReader.readToken(token),
      previousWords,
      learnedWords: this.vocabulary.findWords(token),
      learnedCompletions: learnedCompletions.filter(({ urdu }) => !this.isOffensive(urdu)),
      limit,
    });
  }

  completeWord({ typedWord, previousWords, limit }: WordQuery): Candidate[] {
    const previousWord = previousWords.at(-1);
    const nextWords = previousWord ? this.vocabulary.findNextWords(previousWord) : [];
    const learnedNextWords = nextWords.filter(({ nextWord }) => containsUrduLetter(nextWord));
    return predictWords(this.models.languageModel, {
      prefix: typedWord,
      previousWords,
      learnedNextWords,
      limit,
    });
  }

  predictNextWords(query: PredictionQuery): Candidate[] {
    return this.completeWord({ ...query, typedWord: '' });
  }

  findPhrase(romanTokens: readonly string[]): PhraseMatch | null {
    return this.phraseMatcher.findPhrase(romanTokens);
  }

  reviseWord({ previousWords, typedWord, text, nextTypedWord }: RevisionQuery): string | null {
    if (nextTypedWord.length < MIN_REVISING_TOKEN_LENGTH) return null;
    const [token, nextToken] = [typedWord.toLowerCase(), nextTypedWord.toLowerCase()];
    const matches = this.tokenReader
      .readWholeToken(token)
      .filter(({ probability }) => probability >= CONTEXT.minRevisionProbability);
    if (matches.length < 2) return null;
    const nextMatches = this.tokenReader.readToken(nextToken).filter(({ kind }) => kind === 'known');
    if (nextMatches.length === 0) return null;

    const revision = findRevision(this.models.languageModel, { previousWords, text, matches, nextMatches });
    if (!revision || this.isOffensive(revision)) return null;
    return this.vocabulary.findWords(token).some(({ urdu }) => urdu === text) ? null : revision;
  }

  private isOffensive(text: string): boolean {
    const { languageModel } = this.models;
    return text.split(' ').some((word) => languageModel.isOffensive(languageModel.findWordId(word)));
  }
}
