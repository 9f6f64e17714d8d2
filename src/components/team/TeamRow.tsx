import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMemberStatuses } from '../../hooks/useMemberStatuses';
import { AppText, ListRow } from '../common';

/** Opens Team from Settings, and tells the admin about open deletion requests. */
export function TeamRow() {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const requestCount = useMemberStatuses().statuses.filter(
    status => status.deletionDeadlineAt,
  ).length;
  return (
    <ListRow
      icon="account-group-outline"
      title={t('title')}
      onPress={() => navigation.navigate('Team')}
    >
      {requestCount > 0 && (
        <AppText variant="label" tone="amber">
          {t('deletion.requestCount', { count: requestCount })}
        </AppText>
      )}
    </ListRow>
  );
}
