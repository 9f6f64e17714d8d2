import type { MediaItem, MediaKind } from '@jurat/domain/model/media';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { showToast } from '../../context/toast';
import { useAction } from '../../hooks/useAction';
import { ConfirmDialog } from '../common';

interface DeleteMediaDialogProps {
  kind: MediaKind;
  media: MediaItem;
  name: string;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteMediaDialog({
  kind,
  media,
  name,
  onDeleted,
  onClose,
}: DeleteMediaDialogProps) {
  const { t } = useTranslation(['media', 'common']);
  const { writer } = useSession();
  const deleteMedia = useAction(
    () => writer.commitMutation(`${kind}.delete`, { id: media.id, caseId: media.caseId }),
    {
      onSuccess() {
        showToast({ type: 'success', message: t(`delete.done.${kind}`) });
        onClose();
        onDeleted?.();
      },
    },
  );

  return (
    <ConfirmDialog
      visible
      destructive
      icon="trash-can-outline"
      title={t(`delete.title.${kind}`, { name })}
      message={t(`delete.${kind}`)}
      confirmLabel={t('common:actions.delete')}
      loading={deleteMedia.isPending}
      onConfirm={deleteMedia.mutate}
      onCancel={onClose}
    />
  );
}
