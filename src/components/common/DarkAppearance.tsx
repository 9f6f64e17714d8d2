import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { ThemeProvider } from '../../context/ThemeContext';

/** Keeps a screen dark whatever the app's theme. */
export function DarkAppearance({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider colorScheme="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      {children}
    </ThemeProvider>
  );
}
