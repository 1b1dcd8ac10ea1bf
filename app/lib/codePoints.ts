/** The server's measure of length, in which most emoji count once. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Removes any half of an emoji, which a keyboard or a paste can leave and the server cannot parse. */
export function removeLoneSurrogates(text: string): string {
  return Array.from(text)
    .filter((codePoint) => !/^[\ud800-\udfff]$/.test(codePoint))
    .join('');
}
