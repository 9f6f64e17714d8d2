import { zodResolver } from '@hookform/resolvers/zod';
import { documentFieldsSchema } from '@jurat/domain/mutations/schemas';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../context/SessionContext';
import { showToast } from '../../../context/toast';
import { useAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import type { InspectedDocument } from '../../../services/media/inspectDocument';
import { FormSheet, FormTextField } from '../../common';
import { formatDocumentType } from './documentType';

interface DocumentLabelSheetProps {
  caseId: string;
  file: InspectedDocument;
  onClose: () => void;
}

export function DocumentLabelSheet({ caseId, file, onClose }: DocumentLabelSheetProps) {
  const { t } = useTranslation(['media', 'common']);
  const { mediaImporter } = useSession();
  const { formatFileSize } = useFormatters();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(documentFieldsSchema),
    defaultValues: { label: file.suggestedLabel },
  });
  const addDocument = useAction(
    (label: string) => mediaImporter.importDocument({ caseId, document: file, label }),
    {
      onSuccess() {
        showToast({ type: 'success', message: t('documents.added') });
        onClose();
      },
    },
  );

  function discardFile() {
    void mediaImporter.discardDocument(file);
    onClose();
  }

  return (
    <FormSheet
      title={t('documents.add')}
      subtitle={`${formatDocumentType(file.mimeType)} · ${formatFileSize(file.sizeBytes)}`}
      submitLabel={t('common:actions.save')}
      hasChanges={formState.isDirty}
      isSubmitting={formState.isSubmitting || addDocument.isPending}
      onSubmit={handleSubmit(({ label }) => addDocument.mutate(label))}
      onCancel={discardFile}
    >
      <FormTextField
        control={control}
        name="label"
        label={t('documents.label')}
        placeholder={t('documents.labelPlaceholder')}
        autoFocus={file.suggestedLabel === ''}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
