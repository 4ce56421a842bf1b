import { UNKNOWN_WORD_ID } from '../language-model';
import type { PhraseMatch } from '../types';
import type { UrduModels } from './models';
import { IZAFAT_JOINER, JOINER_BY_LINK_TOKEN, PREFIX_BY_TOKEN } from './spelling-tables';
import type { Match, TokenReader } from './token-reader';
import { PHRASE } from './weights';

/** The only spelling of the izafat that is common without hyphens. */
const IZAFAT_TOKEN = 'e';
/** After these letters the izafat is written: `darya-e-sindh` → دریائے سندھ. */
const LONG_VOWEL_ENDING = /[او]$/;
const IZAFAT_SUFFIX = 'ئے';
const ARABIC_ARTICLE = 'ال';
/** A word with the article of the next one attached: `tanweerul`. */
const ARTICLE_SUFFIXED_TOKEN = /^(.{3,})ul$/;

/** Finds runs of Roman tokens that Urdu does not write word by word. */
export class PhraseMatcher {
  private readonly models: UrduModels;
  private readonly tokenReader: TokenReader;

  constructor(models: UrduModels, tokenReader: TokenReader) {
    this.models = models;
    this.tokenReader = tokenReader;
  }

  /** A token that was ended by a hyphen still has it. */
  findPhrase(romanTokens: readonly string[]): PhraseMatch | null {
    if (romanTokens.length < 2) return null;
    const tokens = romanTokens.map((token) => token.replace(/[^a-z]/g, ''));
    const isHyphenated = romanTokens.slice(-3).some((token) => token.endsWith('-'));
    return (
      this.findListedPhrase(tokens) ??
      this.findLinkedWords(tokens, isHyphenated) ??
      this.findJoinedWord(tokens) ??
      this.findPrefixedWord(tokens)
    );
  }

  private findListedPhrase(tokens: readonly string[]): PhraseMatch | null {
    for (let tokenCount = tokens.length; tokenCount >= 2; tokenCount--) {
      const text = this.models.phrases.get(tokens.slice(-tokenCount).join(' '));
      if (text) return { tokenCount, text };
    }
    return null;
  }

  /** `talib-e-ilm` → طالب علم, `sabr-o-shukr` → صبر و شکر, `noor-ud-din` → نور الدین. */
  private findLinkedWords(tokens: readonly string[], isHyphenated: boolean): PhraseMatch | null {
    const [headToken, linkToken, tailToken] = tokens.slice(-3);
    const joiner = JOINER_BY_LINK_TOKEN.get(linkToken);
    if (!joiner || !tailToken) return null;

    const [head] = this.tokenReader.readWholeToken(headToken);
    const isIzafat = joiner === IZAFAT_JOINER;
    const suffix = isIzafat && LONG_VOWEL_ENDING.test(head.text) ? IZAFAT_SUFFIX : '';
    const text = this.appendWord(head.text + suffix + joiner, tailToken);
    // Without hyphens the link can be a word of its own (`bohat e acha`), so the corpora must support it.
    const isSupported = isIzafat
      ? linkToken === IZAFAT_TOKEN && this.isLikelyIzafat(head, tailToken)
      : this.isCollocation(text);
    return isHyphenated || isSupported ? { tokenCount: 3, text } : null;
  }

  /** `khoob surat` → خوبصورت, if that is likelier than the two words in a row. */
  private findJoinedWord(tokens: readonly string[]): PhraseMatch | null {
    const { lexicon } = this.models;
    const [headToken, tailToken] = tokens.slice(-2);
    const [joined] = lexicon.findReadings(headToken + tailToken);
    if (joined?.wordIds.length !== 1 || joined.wordIds[0] === UNKNOWN_WORD_ID) return null;

    let separateProbability = 0;
    for (const head of lexicon.findReadings(headToken)) {
      for (const tail of lexicon.findReadings(tailToken)) {
        const gain = this.getBigramGain(head.wordIds[head.wordIds.length - 1], tail.wordIds[0]);
        separateProbability += head.probability * tail.probability * Math.exp(gain);
      }
    }
    const isLikelier = Math.log(joined.probability / separateProbability) > PHRASE.joinPenalty;
    return isLikelier ? { tokenCount: 2, text: joined.text } : null;
  }

  /** `abdul aziz` → عبدالعزیز. */
  private findPrefixedWord(tokens: readonly string[]): PhraseMatch | null {
    const [prefixToken, tailToken] = tokens.slice(-2);
    const prefix = PREFIX_BY_TOKEN.get(prefixToken) ?? this.splitArticleSuffix(prefixToken);
    const tail = prefix && this.findArticleNoun(tailToken);
    return tail ? { tokenCount: 2, text: prefix + tail.text } : null;
  }

  private splitArticleSuffix(token: string): string | null {
    const stem = ARTICLE_SUFFIXED_TOKEN.exec(token)?.[1];
    if (!stem || this.models.lexicon.findReadings(token).length > 0) return null;
    return `${this.tokenReader.readWholeToken(stem)[0].text} ${ARABIC_ARTICLE}`;
  }

  private appendWord(text: string, token: string): string {
    const articleNoun = text.endsWith(ARABIC_ARTICLE) ? this.findArticleNoun(token) : undefined;
    return text + (articleNoun ?? this.tokenReader.readWholeToken(token)[0]).text;
  }

  /** Returns the likeliest reading of `token` that the corpora often enough show with the Arabic article. */
  private findArticleNoun(token: string): Match | undefined {
    const { languageModel } = this.models;
    return this.tokenReader.readWholeToken(token).find(({ text, wordIds: [wordId], probability }) => {
      const articleWordId = languageModel.findWordId(ARABIC_ARTICLE + text);
      if (probability < PHRASE.minReadingProbability || articleWordId === UNKNOWN_WORD_ID) return false;
      return (
        wordId === UNKNOWN_WORD_ID ||
        languageModel.getLogProbability(wordId) - languageModel.getLogProbability(articleWordId) <
          PHRASE.maxArticleGap
      );
    });
  }

  /** The other common meaning of `e` is ہی, which follows frequent words and precedes function words. */
  private isLikelyIzafat(head: Match, tailToken: string): boolean {
    const { izafatWords, languageModel, lexicon } = this.models;
    const [tailId] = this.tokenReader.readWholeToken(tailToken)[0].wordIds;
    const tailLogProbability =
      tailId === UNKNOWN_WORD_ID ? -Infinity : languageModel.getLogProbability(tailId);
    if (tailLogProbability > PHRASE.maxIzafatTailLogProbability) return false;
    if (izafatWords.findRow(head.text) >= 0) return true;
    const context = languageModel.findPhraseContext(head.wordIds);
    return !lexicon
      .findReadings(IZAFAT_TOKEN)
      .some(({ wordIds }) => languageModel.hasBigram(wordIds[0], context));
  }

  private isCollocation(text: string): boolean {
    const wordIds = text.split(' ').map((word) => this.models.languageModel.findWordId(word));
    return wordIds
      .slice(1)
      .every((wordId, index) => this.getBigramGain(wordIds[index], wordId) >= PHRASE.minLinkGain);
  }

  private getBigramGain(firstWordId: number, secondWordId: number): number {
    const { languageModel } = this.models;
    return languageModel.getContextGain(secondWordId, languageModel.findPhraseContext([firstWordId]));
  }
}
