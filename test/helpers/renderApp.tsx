import { act, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import type { TestDevice } from './testDevice';
import { PHONE_METRICS } from './renderWithProviders';

/** Renders the whole app on `device`, which then syncs by itself as it does on a phone. */
export async function renderApp(device: TestDevice): Promise<void> {
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App runtime={device.runtime} />
    </SafeAreaProvider>,
  );
  await act(() => device.runtime.sessionManager.start());
}
