import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ThemeProvider, useTheme } from '../../../context/ThemeContext';
import { useOverlayRegistry, type OverlayEntry } from './overlayRegistry';
import { useIsScreenFocused } from './useIsScreenFocused';

interface OverlayProps extends Pick<OverlayEntry, 'label' | 'placement' | 'onClose'> {
  children: ReactNode;
}

/**
 * While mounted, renders `children` in `OverlayProvider` with the caller's theme, navigation and
 * route. Any other context provided below `OverlayProvider` does not reach them.
 */
export function Overlay({ label, placement, onClose, children }: OverlayProps) {
  const id = useId();
  const { upsertEntry, closeEntry } = useOverlayRegistry();
  const { colorScheme } = useTheme();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const status = useIsScreenFocused() ? 'open' : 'suspended';

  const content = (
    <ThemeProvider colorScheme={colorScheme}>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>
    </ThemeProvider>
  );

  useLayoutEffect(() => {
    upsertEntry({ id, label, placement, status, content, onClose });
  });

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => closeEntry(id);
  }, [closeEntry, id]);

  return null;
}
