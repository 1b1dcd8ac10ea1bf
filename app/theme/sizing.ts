// Every value is in points.
export const PAGE_MARGIN = 20;
export const SPACING_UNIT = 4;
export const MIN_TOUCH_TARGET = 44;

export const CONTROL_HEIGHTS = { small: 36, medium: MIN_TOUCH_TARGET, large: 52 } as const;
export const RADII = { control: 12, card: 16, sheet: 24 } as const;
export const ICON_SIZES = { tiny: 14, small: 16, medium: 20, large: 24, hero: 36 } as const;

/** From this font scale on, content that sits side by side is stacked. */
export const LARGE_FONT_SCALE = 1.4;
