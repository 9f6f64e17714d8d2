import { useSyncExternalStore } from 'react';
import type { PermissionName, PermissionStatus } from '../../../src/platform/system';
import type { DeviceControls, PasscodeMode } from '../device/deviceControls';
import { AssistantStatus } from './AssistantStatus';
import { ChoiceRow, type Choice } from './ChoiceRow';
import { DemoLogins } from './DemoLogins';
import { NotificationList } from './NotificationList';
import { SwitchRow } from './SwitchRow';

const PERMISSIONS: { name: PermissionName; label: string }[] = [
  { name: 'camera', label: 'Camera' },
  { name: 'location', label: 'Location' },
  { name: 'notifications', label: 'Notifications' },
];

const PERMISSION_CHOICES: Choice<PermissionStatus>[] = [
  { value: 'requestable', label: 'Not asked' },
  { value: 'granted', label: 'Allowed' },
  { value: 'blocked', label: 'Denied' },
];

const PASSCODE_CHOICES: Choice<PasscodeMode>[] = [
  { value: 'none', label: 'None' },
  { value: 'accepts', label: 'Accepts' },
  { value: 'refuses', label: 'Refuses' },
];

export function ControlPanel({ controls }: { controls: DeviceControls }) {
  const state = useSyncExternalStore(controls.subscribe, controls.getState);

  return (
    <>
      <h2>Demo logins</h2>
      <DemoLogins onSignIn={controls.signIn} />

      <h2>Phone</h2>
      <section>
        <SwitchRow
          label="Airplane mode"
          isChecked={state.isAirplaneMode}
          onChange={isAirplaneMode => controls.updateState({ isAirplaneMode })}
        />
        <SwitchRow
          label="Storage full"
          isChecked={state.isStorageFull}
          onChange={isStorageFull => controls.updateState({ isStorageFull })}
        />
        <SwitchRow
          label="Send to background"
          isChecked={state.lifecycleState === 'background'}
          onChange={isChecked =>
            controls.updateState({ lifecycleState: isChecked ? 'background' : 'active' })
          }
        />
        {PERMISSIONS.map(({ name, label }) => (
          <ChoiceRow
            key={name}
            label={label}
            choices={PERMISSION_CHOICES}
            value={state.permissions[name]}
            onChange={status => controls.setPermission(name, status)}
          />
        ))}
        <ChoiceRow
          label="Passcode"
          choices={PASSCODE_CHOICES}
          value={state.passcodeMode}
          onChange={passcodeMode => controls.updateState({ passcodeMode })}
        />
      </section>

      <h2>Assistant</h2>
      <section>
        <SwitchRow
          label="Assistant times out"
          isChecked={state.isAssistantTimingOut}
          onChange={isAssistantTimingOut => controls.updateState({ isAssistantTimingOut })}
        />
        <AssistantStatus />
      </section>

      <h2>Scheduled notifications</h2>
      <NotificationList notifications={state.notifications} onPress={controls.pressNotification} />
    </>
  );
}
