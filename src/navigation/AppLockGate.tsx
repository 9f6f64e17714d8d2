import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { OverlayProvider } from '../components/common';
import { layoutStyles } from '../components/common/layoutStyles';
import { useRuntime } from '../context/RuntimeContext';
import { useTheme } from '../context/ThemeContext';
import { LockScreen } from '../screens/LockScreen';

/** Hides `children` while the app is locked. They stay mounted, so they keep their state. */
export function AppLockGate({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const status = useStore(useRuntime().appLock.state, state => state.status);
  const isContentHidden = status !== 'unlocked';
  return (
    <View style={layoutStyles.fill}>
      <View collapsable={false} aria-hidden={isContentHidden} style={layoutStyles.fill}>
        {children}
      </View>
      {isContentHidden && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
          <OverlayProvider>{status === 'locked' && <LockScreen />}</OverlayProvider>
        </View>
      )}
    </View>
  );
}
