import { zodResolver } from '@hookform/resolvers/zod';
import { loginSchema } from '@jurat/domain/api/account';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { SPACING } from '../../constants/theme';
import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../../hooks/useAction';
import { Banner, Button, FormTextField } from '../common';
import { CURRENT_PASSWORD_INPUT_PROPS, EMAIL_INPUT_PROPS } from './inputProps';

const SIGN_OUT_MESSAGE_KEYS = {
  unauthenticated: 'unsentWorkKept',
  device_revoked: 'unsentWorkKept',
  member_deactivated: 'memberDeactivated',
  account_deleted: 'accountDeleted',
} as const;

export function SignInForm({ onForgotPassword }: { onForgotPassword: (email: string) => void }) {
  const { t } = useTranslation(['auth', 'errors']);
  const { sessionManager } = useRuntime();
  const forcedSignOut = useStore(sessionManager.state, state =>
    state.status === 'signed_out' ? state.forcedSignOut : null,
  );
  const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(loginSchema),
    defaultValues: { email: forcedSignOut?.email ?? '', password: '' },
  });
  const signIn = useAction(sessionManager.signIn, {
    onError: message => setError('root', { message }),
  });
  const submitForm = handleSubmit(values => signIn.mutate(values));
  const failureMessage = formState.errors.root?.message;

  return (
    <>
      {forcedSignOut && !failureMessage && (
        <Banner
          colorVariant="amber"
          title={t(`errors:${forcedSignOut.code}`)}
          message={t(SIGN_OUT_MESSAGE_KEYS[forcedSignOut.code])}
        />
      )}
      <FormTextField
        control={control}
        name="email"
        label={t('email')}
        onSubmitEditing={() => setFocus('password')}
        {...EMAIL_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('password')}
        onSubmitEditing={submitForm}
        {...CURRENT_PASSWORD_INPUT_PROPS}
      />
      <Button
        variant="text"
        size="small"
        label={t('resetPassword.link')}
        onPress={() => onForgotPassword(getValues('email'))}
        style={styles.forgotPassword}
      />
      {failureMessage && <Banner colorVariant="red" message={failureMessage} />}
      <Button label={t('signIn')} loading={signIn.isPending} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  // The link's touch target already includes most of the form's gap.
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -SPACING.md },
});
