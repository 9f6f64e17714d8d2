import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';
import { CrashScreen } from '../screens/CrashScreen';
import { RecoveryStatusScreen } from '../screens/RecoveryStatusScreen';

/** Replaces `children` after they crash, and during a recovery, which can close their store. */
export function RecoveryBoundary({ children }: { children: ReactNode }) {
  const { platform, recovery } = useRuntime();
  const isRecovering = useStore(recovery.state, state => state.status !== 'idle');

  function handleCrash(error: unknown) {
    platform.crashReporter.recordError(error);
    // A crash in the first render precedes the effect that hides the splash screen.
    void platform.lifecycle.hideSplashScreen();
  }

  if (isRecovering) {
    return <RecoveryStatusScreen />;
  }
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={handleCrash}>
      {children}
    </ErrorBoundary>
  );
}
