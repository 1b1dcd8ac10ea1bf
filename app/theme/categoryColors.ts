import {
  darkenColor,
  getContrastRatio,
  lightenColor,
  MIN_GRAPHIC_CONTRAST,
  MIN_TEXT_CONTRAST,
} from './colorMath';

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

const DARKENING_STEP = 0.05;
const START_DARKENING = 0.3;
const END_LIGHTENING = 0.16;

export interface CoverGradient {
  start: string;
  middle: string;
  end: string;
}

function darkenToContrast(color: string, minContrast: number): string {
  let darkenedColor = color;
  while (getContrastRatio(darkenedColor, COVER_HIGHLIGHT) < minContrast) {
    darkenedColor = darkenColor(darkenedColor, DARKENING_STEP);
  }
  return darkenedColor;
}

/**
 * Returns a cover's gradient for any `#RRGGBB` colour. White text reaches 4.5:1 from `start` to
 * `middle`; the lighter `end` lies under the icon, which reaches 3:1.
 */
export function getCoverGradient(categoryColor: string): CoverGradient {
  const middle = darkenToContrast(categoryColor, MIN_TEXT_CONTRAST);
  return {
    start: darkenColor(middle, START_DARKENING),
    middle,
    end: darkenToContrast(lightenColor(categoryColor, END_LIGHTENING), MIN_GRAPHIC_CONTRAST),
  };
}
