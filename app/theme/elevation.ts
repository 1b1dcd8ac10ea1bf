import type { ViewStyle } from 'react-native';

export const ELEVATION = {
  control: { boxShadow: '0px 1px 2px rgba(20, 19, 26, 0.1)' },
  card: { boxShadow: '0px 1px 4px rgba(20, 19, 26, 0.05)' },
  featured: { boxShadow: '0px 6px 18px rgba(20, 19, 26, 0.14)' },
  floating: { boxShadow: '0px 8px 28px rgba(20, 19, 26, 0.22)' },
} as const satisfies Record<string, ViewStyle>;

/** Removes the default focus ring from an element that shows its focus in another way. */
export const NO_OUTLINE = { outlineStyle: 'solid', outlineWidth: 0 } as const satisfies ViewStyle;
