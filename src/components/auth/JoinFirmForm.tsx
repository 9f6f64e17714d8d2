import { zodResolver } from '@hookform/resolvers/zod';
import { joinFirmSchema } from '@jurat/domain/api/account';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../../hooks/useAction';
import { Button, FormTextField } from '../common';
import { CODE_INPUT_PROPS } from './inputProps';
import { StepIntroduction } from './StepIntroduction';

export function JoinFirmForm() {
  const { t } = useTranslation('auth');
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(joinFirmSchema),
    defaultValues: { inviteCode: '' },
  });
  const joinFirm = useAction(useRuntime().sessionManager.joinFirm, {
    onError: message => setError('inviteCode', { message }),
  });
  const submitForm = handleSubmit(values => joinFirm.mutate(values));

  return (
    <>
      <StepIntroduction
        icon="account-group-outline"
        title={t('joinFirm.title')}
        message={t('joinFirm.message')}
      />
      <FormTextField
        control={control}
        name="inviteCode"
        label={t('joinFirm.inviteCode')}
        hint={t('joinFirm.hint')}
        returnKeyType="go"
        onSubmitEditing={submitForm}
        {...CODE_INPUT_PROPS}
      />
      <Button label={t('joinFirm.submit')} loading={joinFirm.isPending} onPress={submitForm} />
    </>
  );
}
