import { useTranslation } from 'react-i18next';
import { fetchDevices } from '../../api/accountApi';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerQuery } from '../../hooks/useServerQuery';
import { Banner, ListGroup, SkeletonRows } from '../common';
import { DeviceRow } from './DeviceRow';

export function DeviceList() {
  const { t } = useTranslation(['account', 'common']);
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { data, error, refetch } = useServerQuery('devices', fetchDevices);

  if (!isOnline) {
    return <Banner icon="cloud-off-outline" message={t('devices.offline')} />;
  }
  if (error) {
    return (
      <Banner
        colorVariant="red"
        message={getErrorMessage(error)}
        action={{ label: t('common:actions.retry'), onPress: () => refetch() }}
      />
    );
  }
  if (!data) {
    return <SkeletonRows rowCount={2} />;
  }
  return (
    <ListGroup>
      {data.devices.map(device => (
        <DeviceRow key={device.id} device={device} onChanged={refetch} />
      ))}
    </ListGroup>
  );
}
