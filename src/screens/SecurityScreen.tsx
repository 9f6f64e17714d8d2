import { useTranslation } from 'react-i18next';
import { AppLockRow } from '../components/account/AppLockRow';
import { DeviceList } from '../components/account/DeviceList';
import {
  AppText,
  ListGroup,
  ListRow,
  ScrollScreen,
  SectionLabel,
  StackHeader,
} from '../components/common';
import type { MainScreenProps } from '../types/navigation';

export function SecurityScreen({ navigation }: MainScreenProps<'Security'>) {
  const { t } = useTranslation('account');
  return (
    <ScrollScreen header={<StackHeader title={t('security')} onBack={navigation.goBack} />}>
      <ListGroup>
        <AppLockRow />
        <ListRow
          icon="key-outline"
          title={t('password.change')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListGroup>
      <SectionLabel label={t('devices.title')} />
      <DeviceList />
      <AppText variant="secondary" tone="muted">
        {t('devices.hint')}
      </AppText>
    </ScrollScreen>
  );
}
