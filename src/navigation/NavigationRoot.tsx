import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OverlayProvider } from '../components/common';
import { useTheme } from '../context/ThemeContext';

export function NavigationRoot({ children }: { children: ReactNode }) {
  const { colors, colorScheme } = useTheme();
  const navigationTheme: Theme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };
  return (
    <NavigationContainer theme={navigationTheme}>
      <OverlayProvider>{children}</OverlayProvider>
    </NavigationContainer>
  );
}
