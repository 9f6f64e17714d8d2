import { zodResolver } from '@hookform/resolvers/zod';
import { signUpSchema } from '@jurat/domain/api/account';
import { hasErrorCode } from '@jurat/domain/errors';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EMAIL_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS } from '../components/auth/inputProps';
import { StepIntroduction } from '../components/auth/StepIntroduction';
import {
  Banner,
  BottomBar,
  Button,
  FormScreen,
  FormTextField,
  StackHeader,
} from '../components/common';
import { useRuntime } from '../context/RuntimeContext';
import { useAction } from '../hooks/useAction';
import type { AuthScreenProps } from '../types/navigation';

export function SignUpScreen({ navigation, route }: AuthScreenProps<'SignUp'>) {
  const { t } = useTranslation('auth');
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const signUp = useAction(useRuntime().sessionManager.signUp, {
    onError: (message, error) =>
      setError(hasErrorCode(error, 'email_taken') ? 'email' : 'root', { message }),
  });
  const submitForm = handleSubmit(values => signUp.mutate(values));

  return (
    <FormScreen
      header={
        <StackHeader
          title={t(`intent.${route.params.intent}`)}
          subtitle={t('step', { step: 1 })}
          onBack={navigation.goBack}
        />
      }
      footer={
        <BottomBar>
          {formState.errors.root?.message && (
            <Banner colorVariant="red" message={formState.errors.root.message} />
          )}
          <Button label={t('signUp.submit')} loading={signUp.isPending} onPress={submitForm} />
        </BottomBar>
      }
    >
      <StepIntroduction
        icon="account-outline"
        title={t('signUp.title')}
        message={t('signUp.message')}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('signUp.name')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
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
        hint={t('passwordHint')}
        onSubmitEditing={submitForm}
        {...NEW_PASSWORD_INPUT_PROPS}
      />
    </FormScreen>
  );
}
