import type { Report } from '@jurat/domain/model/report';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { Button, ConfirmDialog } from '../common';

/** Supersedes a draft that follows a final version, which becomes the latest report again. */
export function DiscardDraftButton({ draft }: { draft: Report }) {
  const { t } = useTranslation(['reports', 'common']);
  const { writer } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, caseId, version, revision: baseRevision } = draft;
  const discardAction = useAction(() =>
    writer.commitMutation('report.discard', { id, caseId, baseRevision }),
  );

  return (
    <>
      <Button
        variant="text"
        size="small"
        label={t('discard.action', { version })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        icon="history"
        title={t('discard.title', { version })}
        message={t('discard.message', { version: version - 1 })}
        confirmLabel={t('common:actions.discard')}
        loading={discardAction.isPending}
        onConfirm={discardAction.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
