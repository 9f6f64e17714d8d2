import { formatMoney } from '@jurat/domain/fieldRecords/money';
import { useTranslation } from 'react-i18next';
import { useFirmContext } from '../../../context/SessionContext';
import { useLanguage } from '../../../hooks/useLanguage';

export function useMoneyFormat() {
  const { t } = useTranslation('fieldRecords');
  const { currency } = useFirmContext().firm;
  const language = useLanguage();

  /** "£1,250.50" or "Not valued". */
  function formatCents(cents: number | null): string {
    return cents === null ? t('inventory.notValued') : formatMoney(cents, currency, language);
  }

  /** "1250.50": the text of an amount field, which `parseAmount` reads without ambiguity. */
  function formatAmountInput(cents: number | null): string {
    return cents === null
      ? ''
      : (cents / 100).toFixed(2).replace('.', language === 'fr' ? ',' : '.');
  }

  return { currency, formatAmountInput, formatCents };
}
