import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { APP_VERSION } from '../../constants/appVersion';
import { useSession } from '../../context/SessionContext';
import { AppText } from '../common';

export function VersionFooter() {
  const { t } = useTranslation('settings');
  const [, address = ''] = useSession().account.serverUrl.split('://');
  return (
    <View>
      <AppText variant="secondary" tone="muted" align="center">
        {t('version', { version: APP_VERSION })}
      </AppText>
      <AppText variant="secondary" tone="muted" align="center">
        {t('server', { address })}
      </AppText>
    </View>
  );
}
