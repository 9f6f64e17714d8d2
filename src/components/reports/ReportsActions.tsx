import { findCurrentDraft, getNextVersion } from '@jurat/domain/reports/reportSelectors';
import { useTranslation } from 'react-i18next';
import { findTextDraft } from '../../database/textDrafts';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useReportNavigation } from '../../hooks/useReportNavigation';
import type { CaseContents } from '../caseDetail/caseSection';
import { Banner, Button } from '../common';

export function ReportsActions({ caseRow: { id: caseId }, rows }: CaseContents) {
  const { t } = useTranslation('reports');
  const { openEditor } = useReportNavigation(caseId);
  const hasOversizedDraft = useLocalQuery(['hasOversizedDraft', caseId], async database =>
    Boolean(await findTextDraft(database, { caseId, kind: 'report' })),
  );

  if (hasOversizedDraft || findCurrentDraft(rows.reports)) {
    return (
      <>
        {hasOversizedDraft && <Banner colorVariant="amber" message={t('section.oversized')} />}
        <Button icon="pencil-outline" label={t('section.continueDraft')} onPress={openEditor} />
      </>
    );
  }
  const version = getNextVersion(rows.reports);
  const label = version === 1 ? t('section.add') : t('section.addVersion', { version });
  return <Button icon="file-document-plus-outline" label={label} onPress={openEditor} />;
}
