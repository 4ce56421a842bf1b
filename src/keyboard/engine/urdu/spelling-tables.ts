/** The Urdu names of the Latin letters. */
export const LETTER_NAMES: Record<string, string> = {
  a: 'اے',
  b: 'بی',
  c: 'سی',
  d: 'ڈی',
  e: 'ای',
  f: 'ایف',
  g: 'جی',
  h: 'ایچ',
  i: 'آئی',
  j: 'جے',
  k: 'کے',
  l: 'ایل',
  m: 'ایم',
  n: 'این',
  o: 'او',
  p: 'پی',
  q: 'کیو',
  r: 'آر',
  s: 'ایس',
  t: 'ٹی',
  u: 'یو',
  v: 'وی',
  w: 'ڈبلیو',
  x: 'ایکس',
  y: 'وائی',
  z: 'زیڈ',
};

function mapTokens(tokensByText: Record<string, string[]>): ReadonlyMap<string, string> {
  return new Map(
    Object.entries(tokensByText).flatMap(([text, tokens]) => tokens.map((token) => [token, text])),
  );
}

/** The izafat is not written, so only a space stands for it. */
export const IZAFAT_JOINER = ' ';

/** What Urdu writes between two words for the token that links them. Each token is also a word of its own. */
export const JOINER_BY_LINK_TOKEN = mapTokens({
  [IZAFAT_JOINER]: ['e', 'i', 'ae', 'ay', 'ye'],
  ' و ': ['o', 'u', 'wa'],
  ' ال': ['ul', 'al', 'ud', 'un', 'ur', 'us', 'ush', 'ut', 'uz', 'ad', 'an', 'ar', 'as', 'ash', 'at', 'az'],
});

/** Tokens that end in the Arabic article, which Urdu joins to the next word. */
export const PREFIX_BY_TOKEN = mapTokens({
  ال: ['al', 'ul'],
  عبدال: ['abdul', 'abdur', 'abdus'],
  ابوال: ['abul'],
  دارال: ['darul', 'daarul'],
  'بیت ال': ['baitul'],
  'بین ال': ['bainul'],
});

/** Unless doubled, these letters always stand for an Urdu letter. */
export const SOUNDED_CONSONANTS: ReadonlySet<string> = new Set('bdfjlmpqrsvxz');

export const FUTURE_SUFFIX_BY_TOKEN = mapTokens({
  گا: ['ga'],
  گی: ['gi'],
  گے: ['ge', 'gay', 'gey', 'gy'],
});

/** Roman Urdu usually joins these to a word, and Urdu does not. */
export const PREFIX_WORDS: ReadonlySet<string> = new Set(['بے']);
export const SUFFIX_WORDS: ReadonlySet<string> = new Set(FUTURE_SUFFIX_BY_TOKEN.values());

/** The words that follow a verb stem in a compound verb: کر لیں, بھیج دو, سن کے. */
export const AUXILIARY_VERBS: ReadonlySet<string> = new Set(
  [
    'لے لیں لو لوں لی لیا لیے لیتا لیتی لیتے لینا لینی لینے',
    'دے دیں دو دوں دی دیا دیے دیتا دیتی دیتے دینا دینی دینے',
    'جا جاؤ جاؤں جائے جائیں جاتا جاتی جاتے جانا جانی جانے گیا گئی گئے',
    'سکا سکی سکے سکو سکوں سکیں سکتا سکتی سکتے',
    'رہا رہی رہے',
    'کر کے',
  ].flatMap((forms) => forms.split(' ')),
);
