import { useEffect, useState } from 'react';
import { usePlatform } from '../context/RuntimeContext';
import type { PermissionName, PermissionStatus } from '../platform/system';
import { useAction } from './useAction';

/** Requests a permission once `isEnabled`, and checks it again on each return to the app. */
export function usePromptedPermission(name: PermissionName, isEnabled = true) {
  const { permissions, lifecycle, crashReporter } = usePlatform();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    function handleError(error: unknown) {
      crashReporter.recordError(error);
      setStatus('blocked');
    }
    permissions.requestPermission(name).then(setStatus, handleError);
    // A check, not a request: on Android a request itself pauses and resumes the app.
    return lifecycle.subscribe(lifecycleState => {
      if (lifecycleState === 'active') {
        permissions.getPermissionStatus(name).then(setStatus, handleError);
      }
    });
  }, [name, isEnabled, permissions, lifecycle, crashReporter]);

  const openSettings = useAction(() => permissions.openSettings());

  return {
    isGranted: status === 'granted',
    // Includes `requestable`, which is what an Android check reports after a refusal.
    isDenied: status !== null && status !== 'granted',
    openSettings: () => openSettings.mutate(),
  };
}
