import { zodResolver } from '@hookform/resolvers/zod';
import { resetPasswordSchema } from '@jurat/domain/api/account';
import { hasErrorCode } from '@jurat/domain/errors';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  CODE_INPUT_PROPS,
  EMAIL_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
} from '../components/auth/inputProps';
import { StepIntroduction } from '../components/auth/StepIntroduction';
import { FormScreen, FormTextField, OnlineSubmitBar, StackHeader } from '../components/common';
import { useRuntime } from '../context/RuntimeContext';
import { useAction } from '../hooks/useAction';
import type { AuthScreenProps } from '../types/navigation';

export function ResetPasswordScreen({ navigation, route }: AuthScreenProps<'ResetPassword'>) {
  const { t } = useTranslation('auth');
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { email: route.params.email, resetCode: '', password: '' },
  });
  const resetPassword = useAction(useRuntime().sessionManager.resetPassword, {
    onError: (message, error) =>
      setError(hasErrorCode(error, 'invalid_reset_code') ? 'resetCode' : 'root', { message }),
  });
  const submitForm = handleSubmit(values => resetPassword.mutate(values));

  return (
    <FormScreen
      header={<StackHeader title={t('resetPassword.link')} onBack={navigation.goBack} />}
      footer={
        <OnlineSubmitBar
          label={t('resetPassword.submit')}
          errorMessage={formState.errors.root?.message}
          loading={resetPassword.isPending}
          onPress={submitForm}
        />
      }
    >
      <StepIntroduction
        icon="lock-reset"
        title={t('resetPassword.title')}
        message={t('resetPassword.message')}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('email')}
        onSubmitEditing={() => setFocus('resetCode')}
        {...EMAIL_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="resetCode"
        label={t('resetPassword.code')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
        {...CODE_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('newPassword')}
        hint={t('passwordHint')}
        onSubmitEditing={submitForm}
        {...NEW_PASSWORD_INPUT_PROPS}
      />
    </FormScreen>
  );
}
