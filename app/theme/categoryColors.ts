import { getContrastRatio, MIN_TEXT_CONTRAST, mixColors } from './colorMath';

/** The colours that an admin can give a category. */
export const CATEGORY_COLORS = [
  { name: 'Blue', value: '#3F6AD8' },
  { name: 'Violet', value: '#7C4DE8' },
  { name: 'Teal', value: '#12909B' },
  { name: 'Pink', value: '#D6367F' },
  { name: 'Green', value: '#2F8F5B' },
  { name: 'Orange', value: '#E2701B' },
  { name: 'Gold', value: '#B8860B' },
  { name: 'Red', value: '#D13B3B' },
  { name: 'Plum', value: '#A03AB4' },
  { name: 'Sky', value: '#1B86C9' },
  { name: 'Olive', value: '#6B8E23' },
  { name: 'Slate', value: '#5B6785' },
] as const;

export const COVER_HIGHLIGHT = '#FFFFFF';
export const COVER_SHADOW = '#000000';

const DARKENING_STEP = 0.04;
const START_DARKENING = 0.18;
const END_LIGHTENING = 0.16;

export interface CoverGradient {
  start: string;
  middle: string;
  end: string;
}

/**
 * Returns a cover's gradient for any `#RRGGBB` colour. White text reaches 4.5:1 from `start` to
 * `middle`; the lighter `end` lies under the icon, which reaches 3:1.
 */
export function getCoverGradient(categoryColor: string): CoverGradient {
  let middle = categoryColor;
  while (getContrastRatio(middle, COVER_HIGHLIGHT) < MIN_TEXT_CONTRAST) {
    middle = mixColors(middle, COVER_SHADOW, DARKENING_STEP);
  }
  return {
    start: mixColors(middle, COVER_SHADOW, START_DARKENING),
    middle,
    end: mixColors(middle, COVER_HIGHLIGHT, END_LIGHTENING),
  };
}
