import type { Language } from '../model/firm';

export function formatMoney(cents: number, currency: string, language: Language): string {
  return new Intl.NumberFormat(language, {
    style: 'currency',
    currency,
    // Values are stored in hundredths, whatever the currency's own minor unit.
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  }).format(cents / 100);
}
