import type { QuickMessage } from '@/persistence/quick-message-store';
import { getMessageFont } from '@/utils/message-font';

export type Paragraph = { kind: 'urdu' | 'arabic' | 'reference'; text: string };

function getLineKind(line: string, referenceLine: string | undefined): Paragraph['kind'] {
  if (line === referenceLine) return 'reference';
  return getMessageFont(line) === 'naskh' ? 'arabic' : 'urdu';
}

/** Groups consecutive lines that share a style. */
export function splitParagraphs({
  text,
  referenceLine,
}: Pick<QuickMessage, 'text' | 'referenceLine'>): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  for (const line of text.split('\n')) {
    const kind = getLineKind(line, referenceLine);
    const lastParagraph = paragraphs.at(-1);
    if (lastParagraph?.kind === kind) lastParagraph.text += `\n${line}`;
    else paragraphs.push({ kind, text: line });
  }
  return paragraphs;
}
