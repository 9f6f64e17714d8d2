import { act, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import type { TestDevice } from './testDevice';
import { PHONE_METRICS } from './renderWithProviders';

/** Renders the whole app on `device`, which then syncs by itself as it does on a phone. */
export async function renderApp(device: TestDevice): Promise<void> {
  // In an act environment, React expects the test to cause every update. Here SQLite, HTTP and the
  // navigator's timers cause most of them, and tests wait for their result with `findBy` queries.
  // `fireEvent` and `act` still enable the flag while they run.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App runtime={device.runtime} />
    </SafeAreaProvider>,
  );
  await act(() => device.runtime.sessionManager.start());
}
