import { useEffect } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { combineSubscriptions } from '../platform/subscription';

/** Lets a signed-out phone learn that it was revoked: on mount, foreground and reconnection. */
export function useExpiredSessionCheck(): void {
  const { platform, sessionManager } = useRuntime();
  useEffect(() => {
    const { checkExpiredSession } = sessionManager;
    void checkExpiredSession();
    return combineSubscriptions(
      platform.lifecycle.subscribe(checkExpiredSession),
      platform.connectivity.subscribe(checkExpiredSession),
    );
  }, [platform, sessionManager]);
}
