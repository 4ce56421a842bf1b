import type { EnglishEngine, LearnedVocabulary, ReadLanguageFile } from '../types';
import { Completer } from './completer';
import { EnglishDictionary, type EnglishData } from './dictionary';
import { WordSuggester } from './word-suggester';

export function createEnglishEngine(
  readLanguageFile: ReadLanguageFile,
  learnedVocabulary: LearnedVocabulary,
): EnglishEngine {
  const dictionary = new EnglishDictionary(readLanguageFile('english') as EnglishData);
  return new WordSuggester(dictionary, new Completer(dictionary, learnedVocabulary));
}
