import { useTranslation } from 'react-i18next';
import type { Workload } from '../../database/workloads';

/** Returns a function that gives "No open cases", "6 open cases" or "8 open · 1 overdue". */
export function useWorkloadText(): (workload: Workload) => string {
  const { t } = useTranslation('team', { keyPrefix: 'workload' });
  return ({ openCount, overdueCount }) => {
    if (openCount === 0) {
      return t('none');
    }
    return overdueCount === 0
      ? t('open', { count: openCount })
      : t('openAndOverdue', { openCount, overdueCount });
  };
}
