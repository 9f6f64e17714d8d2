import type { SignedInDevice } from '@jurat/domain/api/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { revokeDevice } from '../../api/accountApi';
import { useSession } from '../../context/SessionContext';
import { showToast } from '../../context/toast';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText, Button, ConfirmDialog, ListRow } from '../common';

export function DeviceRow({
  device,
  onChanged,
}: {
  device: SignedInDevice;
  onChanged: () => void;
}) {
  const { t } = useTranslation('account', { keyPrefix: 'devices' });
  const { formatInlineDateTime, formatFullDate } = useFormatters();
  const { api } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = device.deviceName || t('unnamed');
  const revoke = useAction(() => revokeDevice(api, device.id), {
    onSuccess() {
      showToast({ type: 'success', message: t('revoked', { name }) });
      setIsConfirming(false);
    },
  });

  if (device.isCurrent) {
    return (
      <ListRow icon="cellphone-check" colorVariant="green" title={name} subtitle={t('current')} />
    );
  }
  return (
    <>
      <ListRow
        icon="cellphone"
        colorVariant="grey"
        title={name}
        subtitle={t('lastSeen', { time: formatInlineDateTime(device.lastSeenAt) })}
        control={
          <Button
            variant="dangerText"
            size="small"
            label={t('revoke')}
            aria-label={t('revokeNamed', { name })}
            onPress={() => setIsConfirming(true)}
          />
        }
      >
        {device.isSignInRequired && (
          <AppText variant="label" tone="amber">
            {t('signInRequired')}
          </AppText>
        )}
      </ListRow>
      <ConfirmDialog
        visible={isConfirming}
        destructive
        icon="cellphone-remove"
        title={t('revokeTitle', { name })}
        message={t('revokeMessage', { date: formatFullDate(device.signedInAt) })}
        confirmLabel={t('revoke')}
        loading={revoke.isPending}
        onConfirm={() => revoke.mutate(undefined, { onSettled: () => onChanged() })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
