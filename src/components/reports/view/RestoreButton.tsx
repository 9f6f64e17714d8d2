import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../context/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { useReportNavigation } from '../../../hooks/useReportNavigation';
import { chooseReportText } from '../../../services/reports/conflictResolution';
import { Button, ConfirmDialog } from '../../common';
import type { LoadedReport } from '../ReportLoader';

/** Makes a superseded draft the current draft again. */
export function RestoreButton({ caseRow, rows, report }: LoadedReport) {
  const { t } = useTranslation('reports');
  const session = useSession();
  const { openNewEditor } = useReportNavigation(caseRow.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const restoration = useAction(
    () =>
      chooseReportText(session, { reports: rows.reports, competingDraft: report, content: report }),
    { onSuccess: openNewEditor },
  );

  return (
    <>
      <Button
        icon="restore"
        label={t('view.restore')}
        disabled={caseRow.status === 'archived'}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        icon="restore"
        title={t('view.restoreTitle')}
        message={t('view.restoreMessage')}
        confirmLabel={t('view.restore')}
        loading={restoration.isPending}
        onConfirm={restoration.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
