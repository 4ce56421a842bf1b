/** Counts code points, so that an emoji is not two characters. */
export function countCharacters(text: string): number {
  return [...text].length;
}
