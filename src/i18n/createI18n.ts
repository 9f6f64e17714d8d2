// Hermes has no Intl.PluralRules, without which i18next applies English plural rules to French.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import type { Language } from '@jurat/domain/model/firm';
import { createInstance, type i18n } from 'i18next';
import * as en from './en';
import * as fr from './fr';
import { DEFAULT_LANGUAGE } from './selectLanguage';
import type { Translation } from './translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const RESOURCES: Record<Language, Translation<typeof en>> = { en, fr };

/** Returns an instance that is ready at once, for `I18nextProvider` or for use outside React. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    defaultNS: 'common',
    resources: RESOURCES,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
