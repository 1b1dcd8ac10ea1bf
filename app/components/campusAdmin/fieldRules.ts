import { countCodePoints } from '@/lib/codePoints';

interface TextRules {
  validate: (text: string) => string | true;
}

/** Counts code points after trimming, as the server does. `requiredMessage` rejects blank text. */
export function createTextRules(maxLength: number, requiredMessage?: string): TextRules {
  return {
    validate(text) {
      const characterCount = countCodePoints(text.trim());
      if (characterCount === 0) return requiredMessage ?? true;
      return characterCount <= maxLength || `Use ${maxLength} characters or fewer.`;
    },
  };
}
