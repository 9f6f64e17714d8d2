import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { createI18n } from '../i18n/createI18n';
import { resolveLanguage } from '../i18n/selectLanguage';
import { useRuntime } from './RuntimeContext';
import { ThemeProvider } from './ThemeContext';

/** Provides the language and the theme, which follow the phone unless the user has set them. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const { platform, preferences } = useRuntime();
  const preferred = useStore(preferences.values);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme =
    preferred.colorScheme === 'system' ? systemColorScheme : preferred.colorScheme;
  const language = resolveLanguage(preferred.language, platform.deviceInfo.getLanguageTags());

  const [i18n] = useState(() => createI18n(language));
  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider colorScheme={colorScheme}>
        <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
        {children}
      </ThemeProvider>
    </I18nextProvider>
  );
}
