import { UNKNOWN_WORD_ID } from '../language-model';
import type { PhraseMatch } from '../types';
import type { UrduModels } from './models';
import type { TokenReader } from './token-reader';
import { PHRASE } from './weights';

const HYPHEN = '-';
const ARABIC_ARTICLE = ' ال';
/** What Urdu writes for a linking token between hyphens. The izafat `e` is not written. */
const JOINER_BY_LINK = new Map([
  ...['e', 'i', 'ay', 'ae'].map((link) => [link, ' '] as const),
  ...['o', 'u', 'wa'].map((link) => [link, ' و '] as const),
  ...['ul', 'al', 'ur', 'us', 'ud', 'un', 'uz', 'ush', 'ut'].map((link) => [link, ARABIC_ARTICLE] as const),
]);
/** After these letters the izafat is written: `darya-e-sindh` → دریائے سندھ. */
const LONG_VOWEL_ENDING = /[او]$/;
const IZAFAT_SUFFIX = 'ئے';

/** Finds runs of Roman tokens that Urdu does not write word by word. */
export class PhraseMatcher {
  private readonly models: UrduModels;
  private readonly tokenReader: TokenReader;

  constructor(models: UrduModels, tokenReader: TokenReader) {
    this.models = models;
    this.tokenReader = tokenReader;
  }

  findPhrase(romanTokens: readonly string[]): PhraseMatch | null {
    if (romanTokens.length < 2) return null;
    const tokens = romanTokens.map((token) => token.replace(/[^a-z]/g, ''));
    const isHyphenated = romanTokens.slice(-3).some((token) => token.endsWith(HYPHEN));
    return (
      this.findListedPhrase(tokens) ??
      this.findLinkedWords(tokens, isHyphenated) ??
      this.findJoinedWord(tokens)
    );
  }

  private findListedPhrase(tokens: readonly string[]): PhraseMatch | null {
    const { phrases } = this.models;
    for (let tokenCount = tokens.length; tokenCount >= 2; tokenCount--) {
      const key = `${tokens.slice(-tokenCount).join(' ')}\t`;
      const { start, end } = phrases.findPrefixRange(key);
      if (start < end) return { tokenCount, text: phrases.getRow(start).slice(key.length) };
    }
    return null;
  }

  /** `talib-e-ilm` → طالب علم. Without hyphens the link can be a word, so the result must be a bigram. */
  private findLinkedWords(tokens: readonly string[], isHyphenated: boolean): PhraseMatch | null {
    const [headToken, link, tailToken] = tokens.slice(-3);
    const joiner = JOINER_BY_LINK.get(link);
    if (!joiner || !tailToken) return null;

    const head = this.readText(headToken);
    const suffix = joiner === ' ' && LONG_VOWEL_ENDING.test(head) ? IZAFAT_SUFFIX : '';
    const text = head + suffix + joiner + this.readText(tailToken);
    const { languageModel } = this.models;
    const [headId, tailId] = text
      .split(' ')
      .slice(-2)
      .map((word) => languageModel.findWordId(word));
    return isHyphenated || this.getBigramGain(headId, tailId) >= PHRASE.minLinkGain
      ? { tokenCount: 3, text }
      : null;
  }

  /** `khoob surat` → خوبصورت, if that is likelier than the two words in a row. */
  private findJoinedWord(tokens: readonly string[]): PhraseMatch | null {
    const { lexicon } = this.models;
    const [headToken, tailToken] = tokens.slice(-2);
    const [joined] = lexicon.findReadings(headToken + tailToken);
    if (joined?.wordIds.length !== 1) return null;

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

  private readText(token: string): string {
    const matches = this.tokenReader.readToken(token);
    return (matches.find(({ kind }) => kind !== 'completion') ?? matches[0]).text;
  }

  private getBigramGain(firstWordId: number, secondWordId: number): number {
    const { languageModel } = this.models;
    return languageModel.getContextGain(
      secondWordId,
      languageModel.findContextByIds([UNKNOWN_WORD_ID, firstWordId]),
    );
  }
}
