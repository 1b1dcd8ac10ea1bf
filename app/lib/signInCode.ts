export const SIGN_IN_CODE_LENGTH = 12;

/** Removes separators and converts to upper case. The server resolves look-alike characters. */
export function normalizeSignInCode(text: string): string {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}
