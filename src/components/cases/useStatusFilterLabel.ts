import { useTranslation } from 'react-i18next';
import type { StatusFilter } from '../../database/caseList';

export function useStatusFilterLabel(): (status: StatusFilter) => string {
  const { t } = useTranslation(['cases', 'common']);
  return status =>
    status === 'open' || status === 'withdrawn' || status === 'all'
      ? t(`filter.${status}`)
      : t(`common:caseStatus.${status}`);
}
