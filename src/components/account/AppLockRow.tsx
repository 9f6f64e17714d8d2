import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../../hooks/useAction';
import { usePreference } from '../../hooks/usePreference';
import { GRACE_PERIOD_MINUTES } from '../../services/appLock';
import { ListRow, SwitchRow } from '../common';

export function AppLockRow() {
  const { t } = useTranslation(['lock', 'common']);
  const { appLock, platform } = useRuntime();
  const isEnabled = usePreference('isAppLockEnabled');
  const { data: hasPasscode = true, refetch } = useQuery({
    queryKey: ['hasPasscode'],
    queryFn: () => platform.deviceAuthentication.isAvailable(),
  });
  const setEnabled = useAction((value: boolean) =>
    appLock.setEnabled(value, {
      title: t('disablePrompt'),
      cancelLabel: t('common:actions.cancel'),
    }),
  );

  // The user may be returning from the phone's settings with a new passcode.
  useEffect(() => platform.lifecycle.subscribe(() => refetch()), [platform, refetch]);

  const rowProps = {
    icon: 'lock-outline',
    colorVariant: 'teal',
    title: t('setting.title'),
  } as const;
  if (!hasPasscode) {
    return <ListRow {...rowProps} subtitle={t('setting.unavailable')} />;
  }
  return (
    <SwitchRow
      {...rowProps}
      subtitle={t('setting.hint', { minutes: GRACE_PERIOD_MINUTES })}
      value={isEnabled}
      disabled={setEnabled.isPending}
      onChange={value => setEnabled.mutate(value)}
    />
  );
}
