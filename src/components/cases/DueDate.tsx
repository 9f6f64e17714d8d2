import { isCaseOpen } from '@jurat/domain/cases/transitions';
import type { Case } from '@jurat/domain/model/case';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../common';

export function DueDate({
  caseRow,
}: {
  caseRow: Pick<Case, 'dueDate' | 'status' | 'withdrawnAt'>;
}) {
  const { t } = useTranslation('formats');
  const { formatDueDate, formatShortDate } = useFormatters();
  const today = useToday();
  const { dueDate } = caseRow;
  const isOpen = isCaseOpen(caseRow);
  const isOverdue = isOpen && dueDate < today;
  return (
    <AppText variant={isOverdue ? 'label' : 'secondary'} tone={isOverdue ? 'red' : 'muted'}>
      {isOpen ? formatDueDate(dueDate) : t('dueOn', { date: formatShortDate(dueDate) })}
    </AppText>
  );
}
