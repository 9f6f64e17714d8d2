import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useSyncExternalStore } from 'react';
import type { SystemRequest } from './deviceControls';
import { getDeviceState, subscribeToDeviceState } from './deviceState';
import './device.css';

const SYSTEM_REQUEST_LABELS: Record<SystemRequest['kind'], string> = {
  openDirections: 'A phone would open its maps app',
  openFile: 'A phone would open its file viewer',
  openSettings: 'A phone would open its settings',
  shareFile: 'A phone would open its share sheet',
  shareText: 'A phone would open its share sheet',
};

/** What the OS draws over the app: the status bar, the home indicator and system requests. */
export function SystemOverlay() {
  const { isAirplaneMode, systemRequests } = useSyncExternalStore(
    subscribeToDeviceState,
    getDeviceState,
  );
  const lastRequest = systemRequests.at(-1);

  return (
    <div aria-hidden>
      <div className="status-bar">
        <MaterialDesignIcons name={isAirplaneMode ? 'airplane' : 'wifi'} size={17} color="white" />
        <span className="battery" />
      </div>
      <div className="home-indicator" />
      {lastRequest && (
        // CSS draws the text, so that a test's text locators match only the app.
        <div
          key={systemRequests.length}
          className="system-request"
          data-label={SYSTEM_REQUEST_LABELS[lastRequest.kind]}
          data-content={lastRequest.content}
        />
      )}
    </div>
  );
}
