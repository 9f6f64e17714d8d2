import { useTranslation } from 'react-i18next';
import { useSession } from '../../../context/SessionContext';
import { showToast } from '../../../context/toast';
import { useCancellableAction } from '../../../hooks/useCancellableAction';
import { listAwaitedPhotoNumbers, selectReportMedia } from '../../../services/reports/reportMedia';
import { prepareReportPdf } from '../../../services/reports/reportPdf';
import { Banner, Button, ButtonRow, RequestProgress } from '../../common';
import type { LoadedReport } from '../ReportLoader';
import { getReportState } from '../reportState';
import { useReportLabels } from '../useReportLabels';
import { useRetryCaseUploads } from '../useRetryCaseUploads';

export function PdfActions({ caseRow, rows, report }: LoadedReport) {
  const { t } = useTranslation(['reports', 'common']);
  const session = useSession();
  const { describeAwaitedPhotos } = useReportLabels();
  const retry = useRetryCaseUploads(caseRow.id);

  async function exportPdf(target: 'viewer' | 'shareSheet', signal: AbortSignal): Promise<void> {
    const { sharing } = session.platform;
    const title = t(`pdf.${report.status}FileName`, {
      reference: caseRow.reference ?? '',
      version: report.version,
    });
    const file = await prepareReportPdf(session, { report, title, signal });
    if (signal.aborted) {
      return;
    }
    if (target === 'shareSheet') {
      await sharing.shareFile(file);
    } else if (!(await sharing.openFile({ ...file, title }))) {
      showToast({ type: 'info', message: t('pdf.noViewer') });
    }
  }

  const pdfExport = useCancellableAction(exportPdf);

  if (getReportState(report) === 'locked') {
    return <Banner colorVariant="amber" icon="lock-clock" message={t('view.locked')} />;
  }
  const awaitedNumbers = listAwaitedPhotoNumbers(selectReportMedia(caseRow, rows, report));
  if (report.status === 'final' && awaitedNumbers.length > 0) {
    return (
      <Banner
        colorVariant="amber"
        icon="cloud-upload-outline"
        title={`${t('finalise.uploadsPending', { count: awaitedNumbers.length })}.`}
        message={`${describeAwaitedPhotos(awaitedNumbers)}.`}
        action={{ label: t('common:actions.retry'), onPress: () => retry.mutate() }}
      />
    );
  }
  if (pdfExport.pendingInput) {
    return <RequestProgress message={t('pdf.preparing')} onCancel={pdfExport.cancelAction} />;
  }
  return (
    <ButtonRow>
      <Button
        variant="tonal"
        label={t('pdf.open')}
        onPress={() => pdfExport.startAction('viewer')}
      />
      <Button
        icon="share-variant-outline"
        label={t('pdf.share')}
        onPress={() => pdfExport.startAction('shareSheet')}
      />
    </ButtonRow>
  );
}
