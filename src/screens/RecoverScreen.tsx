import { useTranslation } from 'react-i18next';
import {
  Banner,
  BottomBar,
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  ScrollScreen,
  StackHeader,
} from '../components/common';
import { useRuntime } from '../context/RuntimeContext';
import { useIsOnline } from '../hooks/useIsOnline';
import type { MainScreenProps } from '../types/navigation';

const STEPS = [
  { name: 'check', icon: 'database-search-outline', colorVariant: 'indigo' },
  { name: 'download', icon: 'cloud-download-outline', colorVariant: 'blue' },
  { name: 'keep', icon: 'shield-check-outline', colorVariant: 'green' },
] as const;

export function RecoverScreen({ navigation }: MainScreenProps<'Recover'>) {
  const { t } = useTranslation('recovery');
  const { recovery } = useRuntime();
  const isOnline = useIsOnline();
  return (
    <ScrollScreen
      header={<StackHeader title={t('title')} onBack={navigation.goBack} />}
      footer={
        <BottomBar>
          <Button
            label={t('title')}
            icon="backup-restore"
            disabled={!isOnline}
            onPress={recovery.runRecovery}
          />
        </BottomBar>
      }
    >
      {!isOnline && <Banner icon="cloud-off-outline" message={t('offline')} />}
      <EmptyState
        icon="backup-restore"
        colorVariant="green"
        title={t('summary')}
        message={t('introduction')}
      />
      <ListGroup>
        {STEPS.map(({ name, ...appearance }) => (
          <ListRow
            key={name}
            {...appearance}
            title={t(`steps.${name}.title`)}
            subtitle={t(`steps.${name}.hint`)}
          />
        ))}
      </ListGroup>
    </ScrollScreen>
  );
}
