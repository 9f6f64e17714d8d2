import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  visible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before unsaved input is lost. Its props come from `useDiscardGuard`. */
export function DiscardDialog(props: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      destructive
      icon="pencil-off-outline"
      title={t('discardDialog.title')}
      message={t('discardDialog.message')}
      confirmLabel={t('actions.discard')}
      cancelLabel={t('actions.keepEditing')}
      {...props}
    />
  );
}
