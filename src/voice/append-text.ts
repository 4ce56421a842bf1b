/** Joins with one space, unless `text` ends in white space or `addition` starts with punctuation. */
export function appendText(text: string, addition: string): string {
  const needsSpace = /\S/.test(text.slice(-1)) && /^[^\s۔،؟؛.,?!;:]/.test(addition);
  return needsSpace ? `${text} ${addition}` : text + addition;
}
