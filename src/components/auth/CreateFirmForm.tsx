import { zodResolver } from '@hookform/resolvers/zod';
import { createFirmSchema } from '@jurat/domain/api/account';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../../hooks/useAction';
import { useLanguage } from '../../hooks/useLanguage';
import { Button, FormTextField } from '../common';
import { StepIntroduction } from './StepIntroduction';

export function CreateFirmForm() {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const { platform, sessionManager } = useRuntime();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(createFirmSchema.pick({ name: true })),
    defaultValues: { name: '' },
  });
  const createFirm = useAction(sessionManager.createFirm, {
    onError: message => setError('name', { message }),
  });
  const submitForm = handleSubmit(({ name }) =>
    createFirm.mutate({
      name,
      language,
      timeZone: platform.deviceInfo.getTimeZone(),
    }),
  );

  return (
    <>
      <StepIntroduction
        icon="domain"
        title={t('createFirm.title')}
        message={t('createFirm.message')}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('createFirm.name')}
        hint={t('createFirm.hint')}
        autoCapitalize="words"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button label={t('createFirm.submit')} loading={createFirm.isPending} onPress={submitForm} />
    </>
  );
}
