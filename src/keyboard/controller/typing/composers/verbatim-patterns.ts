import type { FieldType } from '../../input-field';
import { hasPossessiveSuffix, removePossessiveSuffix } from './possessives';

/** Neither list has an ending that is also Roman Urdu (to, se, me, ai, app, apk), which starts a sentence. */
const DOMAIN_ENDINGS = 'com|net|org|edu|gov|pk|io|info|biz|dev|xyz|uk|eu|tv|fm|(?:co|ac)\\.[a-z]{2}';
const FILE_EXTENSIONS =
  'pdf|docx?|xlsx?|pptx?|txt|csv|html?|php|json|xml|jpe?g|png|gif|webp|heic|svg|mp[34]|m4a|mkv|wav|zip|rar|exe';

/** Each pattern matches at the end of the keys typed since the last space. */
const ADDRESS_PATTERNS = [
  /\b(?:[a-z]+:\/\/|https?:|mailto:|www\.).*$/i,
  new RegExp(`(?:^\\.|\\b(?:[\\w-]+\\.)+)(?:${DOMAIN_ENDINGS}|${FILE_EXTENSIONS})(?:[./:?#].*)?$`, 'i'),
  // With a path, any short ending is a domain (`youtu.be/`, `wa.me/`).
  /\b(?:[\w-]+\.)+[a-z]{2,3}\/.*$/i,
  // An e-mail address or a mention.
  /(?:\b[\w.+-]*\w)?@[\w.-]*$/,
  /#[\w-]*$/,
  // A username (`ali_khan`). Underscores around words are chat markup for italics.
  /\b[a-z\d]+_+[a-z\d]\w*$/i,
];
const EMOTICON = /[:;]-?[()DOPp]$/;
/** Two other lower-case letters are two words, as in `theek h.m aya`. */
const INITIALISM = /\b(?:[A-Z](?:[.&][A-Za-z])+|[a-z](?:\.[a-z]){2,}|[ap]\.m|e\.g|i\.e)$/;
const DOTTED_NAME = /\b[\w-]+\.[a-z].*$/i;

const TEXT_FIELD_PATTERNS = [...ADDRESS_PATTERNS, EMOTICON, INITIALISM];
/** In an address bar every ending is a domain. */
const URL_FIELD_PATTERNS = [...TEXT_FIELD_PATTERNS, DOTTED_NAME];
/** Every pattern above needs one of these, so a plain word skips them all. */
const PATTERN_SYMBOL = /[.:;@#_&]/;

/** Letters and digits with their connectors (`G-9/4`) and number punctuation (`10:30`, `.5`, `Rs.500`). */
const ALPHANUMERIC_RUN = /(?:(?:^|\brs|\bno)\.(?=\d)|\b)(?:\d[.,:](?=\d)|[\w/-])+$/i;
const DIGIT = /\d/;

/** True for a token that stays as typed only because it contains a digit. */
export function isNumericToken(token: string): boolean {
  return DIGIT.test(token) && !ADDRESS_PATTERNS.some((pattern) => pattern.test(token));
}

/** Returns the length of the longest suffix of `keys` that stays as typed, or 0. */
export function measureVerbatimSuffix(keys: string, fieldType: FieldType): number {
  if (hasPossessiveSuffix(keys)) {
    const stem = removePossessiveSuffix(keys);
    const verbatimLength = measureVerbatimSuffix(stem, fieldType);
    return verbatimLength === 0 ? 0 : verbatimLength + keys.length - stem.length;
  }
  const patterns = fieldType === 'url' ? URL_FIELD_PATTERNS : TEXT_FIELD_PATTERNS;
  const matchLengths = PATTERN_SYMBOL.test(keys)
    ? patterns.map((pattern) => pattern.exec(keys)?.[0].length ?? 0)
    : [];
  const run = DIGIT.test(keys) ? (ALPHANUMERIC_RUN.exec(keys)?.[0] ?? '') : '';
  return Math.max(DIGIT.test(run) ? run.length : 0, ...matchLengths);
}
