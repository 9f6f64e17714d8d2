import { useTranslation } from 'react-i18next';
import { CASE_STATUS_APPEARANCE, type IconName } from '../../constants/appearance';
import {
  countCases,
  STATUS_FILTERS,
  type CaseFilter,
  type StatusFilter,
} from '../../database/caseList';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import type { SqlExecutor } from '../../platform/sqlite';
import { OptionSheet } from '../common';
import { useStatusFilterLabel } from './useStatusFilterLabel';

const APPEARANCES: Record<StatusFilter, { icon: IconName }> = {
  ...CASE_STATUS_APPEARANCE,
  open: { icon: 'briefcase-outline' },
  withdrawn: { icon: 'cancel' },
  all: { icon: 'format-list-bulleted' },
};

/** Returns no counts during a search, which each count would have to repeat. */
async function countCasesByStatus(database: SqlExecutor, filter: CaseFilter) {
  const counts: Partial<Record<StatusFilter, number>> = {};
  if (filter.searchTerms.length === 0) {
    for (const status of STATUS_FILTERS) {
      counts[status] = await countCases(database, { ...filter, status });
    }
  }
  return counts;
}

interface StatusFilterSheetProps {
  filter: CaseFilter;
  onSelect: (status: StatusFilter) => void;
  onClose: () => void;
}

/** Mounted only while it is open, since it counts every case. */
export function StatusFilterSheet({ filter, ...sheetProps }: StatusFilterSheetProps) {
  const { t } = useTranslation('cases');
  const getStatusLabel = useStatusFilterLabel();
  const counts = useLocalQuery(['caseCountsByStatus', filter], database =>
    countCasesByStatus(database, filter),
  );
  const options = STATUS_FILTERS.map(status => ({
    value: status,
    title: getStatusLabel(status),
    description: status === 'open' ? t('filter.openDescription') : undefined,
    icon: APPEARANCES[status].icon,
    count: counts?.[status],
  }));
  return (
    <OptionSheet
      visible
      title={t('filter.status')}
      options={options}
      value={filter.status}
      {...sheetProps}
    />
  );
}
