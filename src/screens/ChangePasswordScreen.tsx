import { zodResolver } from '@hookform/resolvers/zod';
import { changePasswordSchema, type ChangePasswordRequest } from '@jurat/domain/api/account';
import { hasErrorCode } from '@jurat/domain/errors';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { changePassword } from '../api/accountApi';
import {
  CURRENT_PASSWORD_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
} from '../components/auth/inputProps';
import {
  Banner,
  DiscardDialog,
  FormScreen,
  FormTextField,
  OnlineSubmitBar,
  StackHeader,
} from '../components/common';
import { useSession } from '../context/SessionContext';
import { showToast } from '../context/toast';
import { useAction } from '../hooks/useAction';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import type { MainScreenProps } from '../types/navigation';

export function ChangePasswordScreen({ navigation }: MainScreenProps<'ChangePassword'>) {
  const { t } = useTranslation(['account', 'auth']);
  const { api } = useSession();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const discardGuard = useDiscardGuard(formState.isDirty);
  const savePassword = useAction((values: ChangePasswordRequest) => changePassword(api, values), {
    onSuccess() {
      showToast({ type: 'success', message: t('password.changed') });
      discardGuard.disableGuard();
      navigation.goBack();
    },
    onError: (message, error) =>
      setError(hasErrorCode(error, 'incorrect_password') ? 'currentPassword' : 'root', { message }),
  });
  const submitForm = handleSubmit(values => savePassword.mutate(values));

  return (
    <FormScreen
      header={
        <StackHeader title={t('auth:password')} backVariant="close" onBack={navigation.goBack} />
      }
      footer={
        <OnlineSubmitBar
          label={t('password.change')}
          errorMessage={formState.errors.root?.message}
          loading={savePassword.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="currentPassword"
        label={t('password.current')}
        {...CURRENT_PASSWORD_INPUT_PROPS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <FormTextField
        control={control}
        name="newPassword"
        label={t('auth:newPassword')}
        hint={t('auth:passwordHint')}
        onSubmitEditing={submitForm}
        {...NEW_PASSWORD_INPUT_PROPS}
      />
      <Banner icon="cellphone-lock" message={t('password.otherDevices')} />
      <DiscardDialog {...discardGuard.dialogProps} />
    </FormScreen>
  );
}
