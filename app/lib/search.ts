const COMBINING_MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;

// Unicode gives these letters no decomposition.
const REPLACEMENT_BY_LETTER: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  '’': "'",
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(REPLACEMENT_BY_LETTER).join('')}]`, 'g');

/** Returns `text` in lower case without accents. For a long list, call it once per row and keep the result. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => REPLACEMENT_BY_LETTER[letter] ?? letter);
}

/** Returns a predicate that is true for normalized text containing every word of `query`. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const terms = normalizeSearchText(query).split(/\s+/);
  return (normalizedText) => terms.every((term) => normalizedText.includes(term));
}

export function filterBySearchQuery<Item>(
  items: readonly Item[],
  query: string,
  getSearchText: (item: Item) => string,
): Item[] {
  const isMatch = createSearchMatcher(query);
  return items.filter((item) => isMatch(normalizeSearchText(getSearchText(item))));
}
