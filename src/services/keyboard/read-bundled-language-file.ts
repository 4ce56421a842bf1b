import type { LanguageFileName } from '@/keyboard/engine/types';

/** `require` evaluates a file on first use, so the app starts without its language data. */
export function readBundledLanguageFile(name: LanguageFileName): unknown {
  switch (name) {
    case 'urdu':
      return require('@assets/language/urdu.json');
    case 'english':
      return require('@assets/language/english.json');
    case 'emoji':
      return require('@assets/language/emoji.json');
  }
}
