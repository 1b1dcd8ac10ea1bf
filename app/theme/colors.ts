/** Roles drawn over a fill, a cover or the camera view, so they are the same in both schemes. */
const FIXED_COLORS = {
  onFill: '#FFFFFF',
  scrim: '#00000080',
  shade: '#00000047',
  glass: '#FFFFFF29',
  qrForeground: '#000000',
  qrBackground: '#FFFFFF',
  location: '#2B7DE9',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#FFFFFF',
  surface: '#FFFFFF',
  field: '#F6F4F0',
  track: '#EDE9E2',
  outline: '#E4E0D8',
  text: '#14131A',
  textSecondary: '#4D4B59',
  textTertiary: '#676573',
  primary: '#3A37A8',
  primaryText: '#3A37A8',
  primaryContainer: '#ECEBFB',
  success: '#1B7444',
  successText: '#17603A',
  successContainer: '#E1F3E7',
  warningText: '#7A4A00',
  warningContainer: '#FDF0D2',
  danger: '#B92222',
  dangerText: '#AE1C1C',
  dangerContainer: '#FCE6E4',
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorRole, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#13141B',
  surface: '#1C1E28',
  field: '#262935',
  track: '#2C303D',
  outline: '#333746',
  text: '#F2F2F7',
  textSecondary: '#B4B6C6',
  textTertiary: '#9A9DB0',
  primary: '#5B57DB',
  primaryText: '#ABA8FF',
  primaryContainer: '#2A2958',
  success: '#1E7F4B',
  successText: '#8FDCAE',
  successContainer: '#173525',
  warningText: '#F5CB72',
  warningContainer: '#3E2F0D',
  danger: '#CC3434',
  dangerText: '#FF9C94',
  dangerContainer: '#46201E',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Returns a role's name in Tailwind classes: `primaryContainer` gives `primary-container`. */
export function getColorClassName(role: string): string {
  return role.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

export function getColorVariableName(role: string): `--${string}` {
  return `--color-${getColorClassName(role)}`;
}
