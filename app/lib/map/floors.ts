import { normalizeSearchText } from '../search';

// The first match decides, so "lower ground" comes before "ground".
const LEVEL_PATTERNS: [RegExp, number][] = [
  [/\b(lower ground|lg)\b/, -0.5],
  [/\b(mezzanine|upper ground)\b/, 0.5],
  [/\b(ground|g|gf)\b/, 0],
  [/\b(roof|rooftop|attic|top)\b/, 1000],
];
const ORDINAL_WORDS = [
  'first',
  'second',
  'third',
  'fourth',
  'fifth',
  'sixth',
  'seventh',
  'eighth',
  'ninth',
  'tenth',
];
const BASEMENT_PATTERN = /\b(basement|cellar|b\d*)\b/;
const UNKNOWN_LEVEL = 2000;

const naturalCollator = new Intl.Collator('en', { numeric: true });

/** Returns the height order of a floor that an admin typed, such as "B1", "Ground" or "2nd". */
export function getFloorLevel(floor: string): number {
  const text = normalizeSearchText(floor);
  const digits = /(?:^|\s)-\d+|\d+/.exec(text)?.[0];
  const ordinal = ORDINAL_WORDS.findIndex((word) => text.includes(word)) + 1;
  const level = digits === undefined ? ordinal || null : Number(digits);
  if (BASEMENT_PATTERN.test(text)) return -Math.abs(level ?? 1);
  return level ?? LEVEL_PATTERNS.find(([pattern]) => pattern.test(text))?.[1] ?? UNKNOWN_LEVEL;
}

/** Sorts from the lowest floor up, then by name, with "Room 9" before "Room 10". */
export function sortByFloor<Venue extends { name: string; floor: string }>(
  venues: readonly Venue[],
): Venue[] {
  return venues
    .map((venue) => ({ venue, level: getFloorLevel(venue.floor) }))
    .sort(
      (first, second) =>
        first.level - second.level ||
        naturalCollator.compare(first.venue.floor, second.venue.floor) ||
        naturalCollator.compare(first.venue.name, second.venue.name),
    )
    .map(({ venue }) => venue);
}

/** Gives a bare number its noun: "2" becomes "Floor 2". */
export function formatFloor(floor: string): string {
  return /^-?\d+$/.test(floor) ? `Floor ${floor}` : floor;
}
