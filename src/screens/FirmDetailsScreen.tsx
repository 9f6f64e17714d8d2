import { zodResolver } from '@hookform/resolvers/zod';
import { firmDetailsSchema } from '@jurat/domain/api/account';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { updateFirm } from '../api/firmsApi';
import {
  AppText,
  DiscardDialog,
  FormScreen,
  FormTextField,
  OnlineSubmitBar,
  StackHeader,
} from '../components/common';
import { ReportSettingsFields } from '../components/team/ReportSettingsFields';
import { useFirmContext } from '../context/SessionContext';
import { showToast } from '../context/toast';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useMembershipAction } from '../hooks/useMembershipAction';
import { getChangedValues } from '../services/changedValues';
import type { MainScreenProps } from '../types/navigation';

export function FirmDetailsScreen({ navigation }: MainScreenProps<'FirmDetails'>) {
  const { t } = useTranslation(['team', 'common']);
  const [initialFirm] = useState(useFirmContext().firm);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(firmDetailsSchema),
    defaultValues: initialFirm,
  });
  const { errors, isDirty } = formState;
  const discardGuard = useDiscardGuard(isDirty);
  const saveDetails = useMembershipAction(updateFirm, {
    onSuccess() {
      showToast({ type: 'success', message: t('firm.saved') });
      discardGuard.disableGuard();
      navigation.goBack();
    },
    onError: message => setError('root', { message }),
  });
  const submitForm = handleSubmit(values =>
    saveDetails.mutate(getChangedValues(initialFirm, values)),
  );

  return (
    <FormScreen
      header={
        <StackHeader title={t('firm.title')} backVariant="close" onBack={navigation.goBack} />
      }
      footer={
        <OnlineSubmitBar
          label={t('common:actions.save')}
          errorMessage={errors.root?.message}
          loading={saveDetails.isPending}
          onPress={submitForm}
        />
      }
    >
      <AppText tone="muted">{t('firm.introduction')}</AppText>
      <FormTextField control={control} name="name" label={t('firm.name')} autoCapitalize="words" />
      <FormTextField
        control={control}
        name="address"
        label={t('firm.address')}
        autoComplete="street-address"
        multiline
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('firm.phone')}
        inputMode="tel"
        autoComplete="tel"
      />
      <FormTextField
        control={control}
        name="email"
        label={t('firm.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ReportSettingsFields control={control} />
      <DiscardDialog {...discardGuard.dialogProps} />
    </FormScreen>
  );
}
