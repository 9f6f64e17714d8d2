import { useTranslation } from 'react-i18next';
import { useCaseRows } from '../../hooks/useCaseRows';
import { Banner } from '../common';

/** Tells the user of a form, once the member has lost its case, that saving still works. */
export function AccessRemovedBanner({ caseId }: { caseId: string }) {
  const { t } = useTranslation('fieldRecords');
  const rows = useCaseRows(caseId);
  return rows?.cases.length === 0 && <Banner colorVariant="amber" message={t('accessRemoved')} />;
}
