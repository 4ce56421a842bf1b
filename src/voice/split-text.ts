/** In order of preference: up to the last sentence end, the last clause end, the last word end. */
const PART_PATTERNS = [/^[\s\S]*[۔؟.?!](?=\s)/, /^[\s\S]*[،؛,;](?=\s)/, /^[\s\S]*\S(?=\s)/];

function findPartLength(text: string, maxLength: number): number {
  // The extra character lets a pattern see the space after a part of exactly `maxLength`.
  const prefix = text.slice(0, maxLength + 1);
  for (const pattern of PART_PATTERNS) {
    const match = pattern.exec(prefix);
    if (match) return match[0].length;
  }
  return maxLength;
}

/** Splits `text` into parts of at most `maxLength`, dropping only the white space around them. */
export function splitText(text: string, maxLength: number): string[] {
  const parts: string[] = [];
  let remainder = text.trim();
  while (remainder !== '') {
    const partLength = remainder.length > maxLength ? findPartLength(remainder, maxLength) : remainder.length;
    parts.push(remainder.slice(0, partLength));
    remainder = remainder.slice(partLength).trimStart();
  }
  return parts;
}
