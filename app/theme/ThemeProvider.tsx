import { vars } from 'nativewind';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS, getColorVariableName, type Colors, type ColorScheme } from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: COLORS.light },
  dark: { scheme: 'dark', colors: COLORS.dark },
};

function createColorVariables(colors: Colors): ReturnType<typeof vars> {
  const entries = Object.entries(colors).map(([role, color]) => [
    getColorVariableName(role),
    color,
  ]);
  return vars(Object.fromEntries(entries));
}

const COLOR_VARIABLES = {
  light: createColorVariables(COLORS.light),
  dark: createColorVariables(COLORS.dark),
};

const ThemeContext = createContext<Theme>(THEMES.light);

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Fills its parent and applies `scheme` to classes and `useTheme`. Nest it to force a scheme. */
export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  return (
    <ThemeContext value={THEMES[scheme]}>
      <View className="flex-1" style={COLOR_VARIABLES[scheme]}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
