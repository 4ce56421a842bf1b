import { containsUrduLetter } from '../orthography';
import type {
  Candidate,
  LearnedVocabulary,
  PhraseMatch,
  PredictionQuery,
  ReadLanguageFile,
  UrduEngine,
  WordQuery,
} from '../types';
import { predictWords } from '../word-prediction';
import type { UrduData } from './data';
import { loadModels, type UrduModels } from './models';
import { PhraseMatcher } from './phrases';
import { rankCandidates } from './ranking';
import { TokenReader } from './token-reader';

const LEARNED_COMPLETION_COUNT = 1;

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
    const candidates = rankCandidates(this.models.languageModel, {
      matches: this.tokenReader.readToken(token),
      previousWords,
      learnedWords: this.vocabulary.findWords(token),
      learnedCompletions: learnedCompletions.filter(({ urdu }) => !this.isOffensive(urdu)),
    });
    return candidates.slice(0, limit);
  }

  completeWord({ typedWord, previousWords, limit }: WordQuery): Candidate[] {
    const learnedNextWords = previousWords
      .slice(-1)
      .flatMap((word) => this.vocabulary.findNextWords(word))
      .filter(({ nextWord }) => containsUrduLetter(nextWord));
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

  private isOffensive(text: string): boolean {
    const { languageModel } = this.models;
    return text.split(' ').some((word) => languageModel.isOffensive(languageModel.findWordId(word)));
  }
}
