import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './src/components/common';
import { AppearanceProvider } from './src/context/AppearanceProvider';
import { createQueryClient } from './src/context/queryClient';
import { RuntimeContext } from './src/context/RuntimeContext';
import { AppLockGate } from './src/navigation/AppLockGate';
import { RecoveryBoundary } from './src/navigation/RecoveryBoundary';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Runtime } from './src/services/runtime';

export function App({ runtime }: { runtime: Runtime }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <QueryClientProvider client={queryClient}>
              <AppearanceProvider>
                <AppLockGate>
                  <RecoveryBoundary>
                    <RootNavigator />
                  </RecoveryBoundary>
                  <ToastHost />
                </AppLockGate>
              </AppearanceProvider>
            </QueryClientProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
