import { AppState, type AppStateStatus } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Lifecycle, LifecycleState } from '../system';

/** iOS also reports 'unknown' during launch. */
function convertAppState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const lifecycle: Lifecycle = {
  getState: () => convertAppState(AppState.currentState),
  hideSplashScreen: () => BootSplash.hide({ fade: true }),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(convertAppState(status)),
    );
    return () => subscription.remove();
  },
};
