import type { Language } from '@jurat/domain/model/firm';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayProvider, ToastHost } from '../../src/components/common';
import type { ColorScheme } from '../../src/constants/theme';
import { ThemeProvider } from '../../src/context/ThemeContext';
import { createI18n } from '../../src/i18n/createI18n';

export const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

interface RenderOptions {
  language?: Language;
  colorScheme?: ColorScheme;
}

/** Renders `element` inside the providers that the common components need. */
export function renderWithProviders(
  element: ReactElement,
  { language = 'en', colorScheme = 'light' }: RenderOptions = {},
) {
  const i18n = createI18n(language);

  function Providers({ children }: { children: ReactNode }) {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={PHONE_METRICS}>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider colorScheme={colorScheme}>
              <OverlayProvider>{children}</OverlayProvider>
              <ToastHost />
            </ThemeProvider>
          </I18nextProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  return render(element, { wrapper: Providers });
}
