import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSession } from '../context/SessionContext';
import type { PermissionStatus } from '../platform/system';
import { useAction } from './useAction';
import { useLifecycleState } from './useLifecycleState';

/** Checks the permission, without a prompt, on each return to the screen or to the app. */
export function useNotificationPermission() {
  const { platform, reminderScheduler } = useSession();
  const { permissions, crashReporter } = platform;
  const lifecycleState = useLifecycleState();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    // On Android only a request can report `blocked`; a later check says `requestable` again.
    function updateStatus(checkedStatus: PermissionStatus) {
      setStatus(knownStatus =>
        knownStatus === 'blocked' && checkedStatus === 'requestable' ? knownStatus : checkedStatus,
      );
    }
    permissions.getPermissionStatus('notifications').then(updateStatus, crashReporter.recordError);
  }, [permissions, crashReporter, isFocused, lifecycleState]);

  const request = useAction(async () => {
    setStatus(await permissions.requestPermission('notifications'));
    await reminderScheduler.updateSchedule();
  });
  const openSettings = useAction(() => permissions.openSettings());

  return {
    status,
    requestPermission: () => request.mutate(),
    openSettings: () => openSettings.mutate(),
  };
}
