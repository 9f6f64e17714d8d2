import type { Report } from '@jurat/domain/model/report';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../context/SessionContext';
import { showToast } from '../../../context/toast';
import { useAction } from '../../../hooks/useAction';
import { ConfirmDialog } from '../../common';

export function ReviewOffer({ report, onClose }: { report: Report; onClose: () => void }) {
  const { t } = useTranslation('reports');
  const { writer } = useSession();
  const transition = useAction(
    () =>
      writer.commitMutation('case.transition', {
        id: report.caseId,
        fromStatus: 'drafting',
        toStatus: 'review',
      }),
    {
      onSuccess() {
        onClose();
        showToast({ type: 'success', message: t('finalise.sentForReview') });
      },
    },
  );

  return (
    <ConfirmDialog
      visible
      icon="send-outline"
      title={t('finalise.reviewTitle')}
      message={t('finalise.reviewMessage', { version: report.version })}
      confirmLabel={t('finalise.sendForReview')}
      cancelLabel={t('finalise.notNow')}
      loading={transition.isPending}
      onConfirm={transition.mutate}
      onCancel={onClose}
    />
  );
}
