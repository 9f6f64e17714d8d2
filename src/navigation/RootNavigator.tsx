import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';
import { SessionProvider } from '../context/SessionContext';
import { StartFailedScreen } from '../screens/StartFailedScreen';
import { StoreDamagedScreen } from '../screens/StoreDamagedScreen';
import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';
import { NavigationRoot } from './NavigationRoot';

export function RootNavigator() {
  const { platform, sessionManager } = useRuntime();
  const sessionState = useStore(sessionManager.state);
  const isStarting = sessionState.status === 'starting';

  useEffect(() => {
    void sessionManager.start();
  }, [sessionManager]);

  useEffect(() => {
    if (!isStarting) {
      void platform.lifecycle.hideSplashScreen();
    }
  }, [isStarting, platform]);

  switch (sessionState.status) {
    case 'starting':
      return null;
    case 'start_failed':
      return <StartFailedScreen />;
    case 'store_damaged':
      return <StoreDamagedScreen />;
    case 'signed_out':
    case 'firm_required':
      return (
        <NavigationRoot>
          <AuthNavigator isFirmRequired={sessionState.status === 'firm_required'} />
        </NavigationRoot>
      );
    case 'ready':
      return (
        <SessionProvider key={sessionState.session.account.memberId} session={sessionState.session}>
          <NavigationRoot>
            <MainNavigator />
          </NavigationRoot>
        </SessionProvider>
      );
  }
}
