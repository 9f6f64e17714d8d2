import { formatMoney, formatMoneySum } from '@jurat/domain/fieldRecords/money';
import type { Money } from '@jurat/domain/model/fieldRecords';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../hooks/useLanguage';

export function useMoneyFormat() {
  const { t } = useTranslation('fieldRecords');
  const language = useLanguage();

  /** "£1,250.50" or "Not valued". */
  function formatValue(value: Money | null): string {
    return value ? formatMoney(value, language) : t('inventory.notValued');
  }

  function formatTotals(totals: Money[]): string {
    return formatMoneySum(totals, language) || t('inventory.notValued');
  }

  /** "1250.50": the text of an amount field, which `parseAmount` reads without ambiguity. */
  function formatAmountInput(value: Money | null): string {
    return value ? (value.cents / 100).toFixed(2).replace('.', language === 'fr' ? ',' : '.') : '';
  }

  return { formatAmountInput, formatTotals, formatValue };
}
