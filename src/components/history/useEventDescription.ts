import { formatMoney } from '@jurat/domain/fieldRecords/money';
import type { Money } from '@jurat/domain/model/fieldRecords';
import { createEmptyRowSet, type RowSet } from '@jurat/domain/model/rowSet';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../hooks/useLanguage';
import { useMemberName } from '../../hooks/useMemberName';
import type { HistoryEvent } from '../../services/history/historyEvents';
import { describeEvent, type EventDescription } from './describeEvent';
import { HISTORY_NAMESPACES } from './descriptionContext';

export function useEventDescription(
  event: HistoryEvent,
  rows: RowSet = createEmptyRowSet(),
): EventDescription {
  const { t } = useTranslation(HISTORY_NAMESPACES);
  const language = useLanguage();
  const formatters = useFormatters();
  const getMemberName = useMemberName();
  const formatAmount = (amount: Money) => formatMoney(amount, language);
  return describeEvent({ t, formatters, formatAmount, getMemberName, rows }, event);
}
