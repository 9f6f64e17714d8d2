import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '../i18n/createFormatters';

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(() => createFormatters(i18n, language), [i18n, language]);
}
