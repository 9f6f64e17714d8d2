import { useEffect } from 'react';
import { useRuntime } from '../context/RuntimeContext';

/** Lets a signed-out phone learn that it was revoked: on mount, foreground and reconnection. */
export function useExpiredSessionCheck(): void {
  const { platform, sessionManager } = useRuntime();
  useEffect(() => {
    const { checkExpiredSession } = sessionManager;
    void checkExpiredSession();
    const unsubscribeFromLifecycle = platform.lifecycle.subscribe(checkExpiredSession);
    const unsubscribeFromConnectivity = platform.connectivity.subscribe(checkExpiredSession);
    return () => {
      unsubscribeFromLifecycle();
      unsubscribeFromConnectivity();
    };
  }, [platform, sessionManager]);
}
