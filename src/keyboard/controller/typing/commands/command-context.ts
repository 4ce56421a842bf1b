import type { Suggestions } from '../composers/types';
import type { TypingCommand } from '../types';
import type { TypingContext } from '../typing-context';

export type CommandContext = TypingContext & {
  /** Returns what the suggestion bar shows as the command arrives. */
  getVisibleSuggestions: () => Suggestions;
  textAfterCursor: string;
  previousCommandType: TypingCommand['type'] | null;
};
