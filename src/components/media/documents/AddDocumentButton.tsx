import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../context/SessionContext';
import { useAction } from '../../../hooks/useAction';
import type { InspectedDocument } from '../../../services/media/inspectDocument';
import { Button, ConfirmDialog } from '../../common';
import { DocumentLabelSheet } from './DocumentLabelSheet';

export function AddDocumentButton({ caseId }: { caseId: string }) {
  const { t } = useTranslation('media');
  const { platform, mediaImporter } = useSession();
  const [file, setFile] = useState<InspectedDocument | null>(null);
  const [rejectionMessage, setRejectionMessage] = useState('');

  const pickFile = useAction(
    async () => {
      setRejectionMessage('');
      const pickedFile = await platform.pickers.pickDocument();
      return pickedFile && mediaImporter.inspectDocument(pickedFile);
    },
    {
      onSuccess: inspectedFile => setFile(inspectedFile),
      onError: message => setRejectionMessage(message),
    },
  );

  return (
    <>
      <Button
        icon="file-plus-outline"
        label={t('documents.add')}
        loading={pickFile.isPending}
        onPress={() => pickFile.mutate()}
      />
      {file && <DocumentLabelSheet caseId={caseId} file={file} onClose={() => setFile(null)} />}
      <ConfirmDialog
        visible={rejectionMessage !== ''}
        icon="file-alert-outline"
        title={t('documents.rejectedTitle')}
        message={rejectionMessage}
        confirmLabel={t('documents.pickAnother')}
        onConfirm={pickFile.mutate}
        onCancel={() => setRejectionMessage('')}
      />
    </>
  );
}
