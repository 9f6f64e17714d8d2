import type { Language } from '@jurat/domain/model/firm';
import { useTranslation } from 'react-i18next';
import { selectLanguage } from '../i18n/selectLanguage';

/** Returns the language of the interface, which can differ from that of the firm's reports. */
export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return selectLanguage([i18n.language]);
}
