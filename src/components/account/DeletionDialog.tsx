import { zodResolver } from '@hookform/resolvers/zod';
import { requestDeletionSchema } from '@jurat/domain/api/account';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { CURRENT_PASSWORD_INPUT_PROPS } from '../auth/inputProps';
import { ConfirmDialog, FormTextField } from '../common';

interface DeletionDialogProps {
  /** The dialog closes when this resolves, and shows its error under the field otherwise. */
  onSubmit: (password: string) => Promise<unknown>;
  onClose: () => void;
}

/** Confirms the deletion of the user's own account with their password. */
export function DeletionDialog({ onSubmit, onClose }: DeletionDialogProps) {
  const { t } = useTranslation(['account', 'auth']);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(requestDeletionSchema),
    defaultValues: { password: '' },
  });
  const sendRequest = useAction(onSubmit, {
    onSuccess: onClose,
    onError: message => setError('password', { message }),
  });
  const submitForm = handleSubmit(({ password }) => sendRequest.mutate(password));

  return (
    <ConfirmDialog
      visible
      destructive
      title={t('deletion.confirmTitle')}
      message={t('deletion.confirmMessage')}
      confirmLabel={t('deletion.confirm')}
      loading={sendRequest.isPending}
      onConfirm={submitForm}
      onCancel={onClose}
    >
      <FormTextField
        control={control}
        name="password"
        label={t('auth:password')}
        onSubmitEditing={submitForm}
        {...CURRENT_PASSWORD_INPUT_PROPS}
      />
    </ConfirmDialog>
  );
}
