import type { UrduFont } from '@/styles/urdu-fonts';

/** Three vocalized letters in a row. Urdu marks a vowel only here and there. */
const VOCALIZED_ARABIC = /(?:[\u0621-\u064A][\u064B-\u0652]+){3}/;

/** Returns Naskh for text that quotes vocalized Arabic, whose vowel marks collide in Nastaliq. */
export function getMessageFont(text: string): UrduFont {
  return VOCALIZED_ARABIC.test(text) ? 'naskh' : 'nastaliq';
}
