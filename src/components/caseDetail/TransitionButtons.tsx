import { getAllowedTransitions } from '@jurat/domain/cases/transitions';
import type { CaseStatus } from '@jurat/domain/model/case';
import { listFinalReports } from '@jurat/domain/reports/reportSelectors';
import { longTextSchema } from '@jurat/domain/validation/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CASE_STATUS_APPEARANCE } from '../../constants/appearance';
import { useFirmContext, useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useHasJustChanged } from '../../hooks/useHasJustChanged';
import { Button, ButtonRow, ConfirmDialog } from '../common';
import { AssignmentButtons } from './AssignmentButtons';
import type { CaseContents } from './caseSectionTypes';
import { CommentSheet } from './CommentSheet';

export interface TransitionButtonsProps {
  contents: CaseContents;
  onStartDrafting: () => void;
}

export function TransitionButtons({ contents, onStartDrafting }: TransitionButtonsProps) {
  const { id, status } = contents.caseRow;
  const { t } = useTranslation('caseDetail');
  const { writer } = useSession();
  const { actor } = useFirmContext();
  const [overlay, setOverlay] = useState<'closed' | 'archived' | 'sendBack' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const transitionCase = useAction(async (toStatus: CaseStatus) => {
    await writer.commitMutation('case.transition', { id, fromStatus: status, toStatus });
    if (toStatus === 'drafting') {
      onStartDrafting();
    }
  });
  const hasJustChanged = useHasJustChanged(status);
  const toStatuses = getAllowedTransitions(status, actor.role).reverse();
  const isSendBack = (toStatus: CaseStatus) => status === 'review' && toStatus === 'drafting';

  function requestTransition(toStatus: CaseStatus) {
    const hasFinalReport = listFinalReports(contents.rows.reports).length > 0;
    if (isSendBack(toStatus)) {
      setOverlay('sendBack');
    } else if (toStatus === 'archived' || (toStatus === 'closed' && !hasFinalReport)) {
      setOverlay(toStatus);
    } else {
      transitionCase.mutate(toStatus);
    }
  }

  function sendCaseBack(comment: string) {
    return writer.commitMutation('case.transition', {
      id,
      fromStatus: 'review',
      toStatus: 'drafting',
      comment,
    });
  }

  if (status === 'archived') {
    return null;
  }
  if (status === 'new') {
    return <AssignmentButtons caseId={id} />;
  }
  return (
    <>
      {toStatuses.length > 0 && (
        <ButtonRow>
          {toStatuses.map(toStatus => (
            <Button
              key={toStatus}
              variant={isSendBack(toStatus) ? 'neutral' : 'tonal'}
              label={isSendBack(toStatus) ? t('sendBack.action') : t(`advanceFrom.${status}`)}
              disabled={hasJustChanged || transitionCase.isPending}
              onPress={() => requestTransition(toStatus)}
            />
          ))}
        </ButtonRow>
      )}
      {(overlay === 'closed' || overlay === 'archived') && (
        <ConfirmDialog
          visible
          icon={CASE_STATUS_APPEARANCE[overlay].icon}
          title={t(`confirmations.${overlay}.title`)}
          message={t(`confirmations.${overlay}.message`)}
          confirmLabel={t(`confirmations.${overlay}.confirm`)}
          loading={transitionCase.isPending}
          onConfirm={() => transitionCase.mutate(overlay, { onSettled: closeOverlay })}
          onCancel={closeOverlay}
        />
      )}
      {overlay === 'sendBack' && (
        <CommentSheet
          purpose="sendBack"
          commentSchema={longTextSchema}
          onSubmit={sendCaseBack}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
