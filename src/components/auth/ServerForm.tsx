import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../../hooks/useAction';
import { usePreference } from '../../hooks/usePreference';
import { selectServer } from '../../services/session/serverUrl';
import { Button, FormTextField } from '../common';

export function ServerForm({
  submitLabel,
  onSaved,
}: {
  submitLabel: string;
  onSaved?: () => void;
}) {
  const { t } = useTranslation('auth');
  const { platform, preferences } = useRuntime();
  const serverUrl = usePreference('serverUrl');
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { address: serverUrl ?? '' },
  });
  const saveAddress = useAction((address: string) => selectServer(platform, preferences, address), {
    onSuccess(outcome) {
      if (outcome === 'selected') {
        onSaved?.();
      } else {
        setError('address', { message: t(`server.${outcome}`) });
      }
    },
  });
  const submitForm = handleSubmit(({ address }) => saveAddress.mutate(address));

  return (
    <>
      <FormTextField
        control={control}
        name="address"
        label={t('server.address')}
        hint={t('server.hint')}
        placeholder={t('server.example')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button label={submitLabel} loading={saveAddress.isPending} onPress={submitForm} />
    </>
  );
}
