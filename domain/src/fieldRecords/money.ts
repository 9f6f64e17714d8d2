import type { Money } from '../model/fieldRecords';
import type { Language } from '../model/firm';

export function formatMoney({ cents, currency }: Money, language: Language): string {
  return new Intl.NumberFormat(language, {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  }).format(cents / 100);
}

/** "£120.00 + €80.00", or '' if `amounts` is empty. */
export function formatMoneySum(amounts: Money[], language: Language): string {
  return amounts.map(amount => formatMoney(amount, language)).join(' + ');
}
