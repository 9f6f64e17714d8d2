import { zodResolver } from '@hookform/resolvers/zod';
import { updateAccountSchema } from '@jurat/domain/api/account';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { updateAccount } from '../api/accountApi';
import {
  Avatar,
  Card,
  DiscardDialog,
  FormScreen,
  FormTextField,
  ListGroup,
  ListRow,
  OnlineSubmitBar,
  StackHeader,
} from '../components/common';
import { ROLE_APPEARANCE } from '../constants/appearance';
import { useFirmContext, useSession } from '../context/SessionContext';
import { showToast } from '../context/toast';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useMembershipAction } from '../hooks/useMembershipAction';
import type { MainScreenProps } from '../types/navigation';

export function AccountScreen({ navigation }: MainScreenProps<'Account'>) {
  const { t } = useTranslation(['account', 'auth', 'common', 'team']);
  const { account } = useSession();
  const { actor, firm } = useFirmContext();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(updateAccountSchema),
    defaultValues: { displayName: actor.displayName },
  });
  const discardGuard = useDiscardGuard(formState.isDirty);
  const saveName = useMembershipAction(updateAccount, {
    onSuccess() {
      showToast({ type: 'success', message: t('profile.saved') });
      discardGuard.disableGuard();
      navigation.goBack();
    },
    onError: message => setError('root', { message }),
  });
  const submitForm = handleSubmit(values => saveName.mutate(values));

  return (
    <FormScreen
      header={
        <StackHeader title={t('profile.title')} backVariant="close" onBack={navigation.goBack} />
      }
      footer={
        <OnlineSubmitBar
          label={t('common:actions.save')}
          errorMessage={formState.errors.root?.message}
          loading={saveName.isPending}
          onPress={submitForm}
        />
      }
    >
      <Card padded={false}>
        <ListRow
          leading={<Avatar name={actor.displayName} size="large" />}
          title={actor.displayName}
          subtitle={account.email}
        />
      </Card>
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth:signUp.name')}
        hint={t('profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <ListGroup>
        <ListRow
          icon="domain"
          colorVariant="violet"
          title={firm.name}
          subtitle={t('profile.firm')}
        />
        <ListRow
          {...ROLE_APPEARANCE[actor.role]}
          title={t(`common:role.${actor.role}`)}
          subtitle={t(`team:role.description.${actor.role}`)}
        />
      </ListGroup>
      <DiscardDialog {...discardGuard.dialogProps} />
    </FormScreen>
  );
}
