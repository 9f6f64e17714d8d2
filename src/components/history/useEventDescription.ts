import { formatMoney } from '@jurat/domain/fieldRecords/money';
import { createEmptyRowSet, type RowSet } from '@jurat/domain/model/rowSet';
import { useTranslation } from 'react-i18next';
import { useFirmContext } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useMemberName } from '../../hooks/useMemberName';
import { selectLanguage } from '../../i18n/selectLanguage';
import type { HistoryEvent } from '../../services/history/historyEvents';
import { describeEvent, type EventDescription } from './describeEvent';
import { HISTORY_NAMESPACES } from './descriptionContext';

export function useEventDescription(
  event: HistoryEvent,
  rows: RowSet = createEmptyRowSet(),
): EventDescription {
  const { t, i18n } = useTranslation(HISTORY_NAMESPACES);
  const { firm } = useFirmContext();
  const formatters = useFormatters();
  const getMemberName = useMemberName();
  const formatAmount = (cents: number) =>
    formatMoney(cents, firm.currency, selectLanguage([i18n.language]));
  return describeEvent({ t, formatters, formatAmount, getMemberName, rows }, event);
}
