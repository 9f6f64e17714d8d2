import { createContext, useContext, type ReactNode } from 'react';
import { THEMES, type ColorScheme, type Theme } from '../constants/theme';

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/** Can be nested to force a `colorScheme` on one screen. */
export function ThemeProvider({ colorScheme, children }: ThemeProviderProps) {
  return <ThemeContext value={THEMES[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
