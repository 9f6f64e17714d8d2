import { fireEvent, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';

/** Waits until the control with `role` and the accessible `name` is enabled, then presses it. */
export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}
