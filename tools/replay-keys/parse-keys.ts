import type { TypingCommand } from '@/keyboard/controller/typing';
import { splitCharacters } from '@/keyboard/controller/typing/characters';

export type ReplayStep = TypingCommand | { type: 'tapCandidate'; index: number } | { type: 'clearField' };

const STEP_BY_NAME = new Map<string, ReplayStep>([
  ['{backspace}', { type: 'backspace' }],
  ['{enter}', { type: 'enter' }],
  ['{candidate1}', { type: 'tapCandidate', index: 0 }],
  ['{candidate2}', { type: 'tapCandidate', index: 1 }],
  ['{candidate3}', { type: 'tapCandidate', index: 2 }],
  ['{preview-tap}', { type: 'commitPreview' }],
  ['{globe}', { type: 'cycleMode' }],
  ['{globe-long-press}', { type: 'cycleLatinState' }],
  ['{clear-field}', { type: 'clearField' }],
]);
const BRACED_NAME = /(\{[\w-]+\})/;
const EMOJI = /[\p{Extended_Pictographic}\p{Regional_Indicator}\u20E3]/u;

/** Braces that do not name a command are typed as characters. */
export function parseKeys(keys: string): ReplayStep[] {
  return keys
    .split(BRACED_NAME)
    .flatMap((part) => STEP_BY_NAME.get(part) ?? splitCharacters(part).map(createCommand));
}

function createCommand(text: string): ReplayStep {
  if (text === ' ') return { type: 'space' };
  if (text.endsWith('\n')) return { type: 'enter' };
  return { type: EMOJI.test(text) ? 'insertText' : 'character', text };
}
