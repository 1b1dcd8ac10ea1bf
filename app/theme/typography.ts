import type { TextStyle } from 'react-native';

/** One registered family per weight, because Android does not select a bundled font by weight. */
export const FONT_FAMILIES = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  semibold: 'Roboto_600SemiBold',
  bold: 'Roboto_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

interface TypeStyle extends Pick<TextStyle, 'letterSpacing' | 'textTransform'> {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  /** Caps headings and badges, so that a long word still fits a 320-point screen. */
  maxScale?: number;
}

const TYPE_STYLES = {
  pageTitle: { fontSize: 32, lineHeight: 38, weight: 'bold', maxScale: 1.3 },
  title: { fontSize: 24, lineHeight: 30, weight: 'bold', maxScale: 1.5 },
  sheetTitle: { fontSize: 21, lineHeight: 27, weight: 'bold', maxScale: 1.6 },
  sectionHeading: {
    fontSize: 20,
    lineHeight: 26,
    weight: 'bold',
    textTransform: 'uppercase',
    maxScale: 1.6,
  },
  heading: { fontSize: 19, lineHeight: 25, weight: 'semibold', maxScale: 1.7 },
  cardTitle: { fontSize: 16, lineHeight: 22, weight: 'semibold' },
  input: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  body: { fontSize: 15, lineHeight: 22, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, weight: 'semibold' },
  overline: {
    fontSize: 14,
    lineHeight: 20,
    weight: 'semibold',
    textTransform: 'uppercase',
    maxScale: 1.5,
  },
  supporting: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
  eyebrow: {
    fontSize: 12,
    lineHeight: 16,
    weight: 'semibold',
    textTransform: 'uppercase',
    letterSpacing: 0.3,
  },
  badge: { fontSize: 12, lineHeight: 16, weight: 'bold', maxScale: 1.3 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPE_STYLES;

export const TYPOGRAPHY: Record<TextVariant, TypeStyle> = TYPE_STYLES;
