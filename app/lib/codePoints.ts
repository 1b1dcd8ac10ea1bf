/** The server's measure of length, in which most emoji count once. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
