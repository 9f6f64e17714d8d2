import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../helpers/apiClient';
import type { Device } from './device';

async function signUp(device: Device, intentLabel: string, displayName: string): Promise<void> {
  await device.getByRole('button', { name: intentLabel }).click();
  await device.getByRole('textbox', { name: 'Full name' }).fill(displayName);
  await device.getByRole('textbox', { name: 'E-mail' }).fill(`${randomUUID()}@example.org`);
  await device.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await device.getByRole('button', { name: 'Create account' }).click();
}

export async function signUpAndCreateFirm(device: Device, displayName: string): Promise<void> {
  await signUp(device, 'Create a firm', displayName);
  await device.getByRole('textbox', { name: 'Firm name' }).fill('Marlow & Finch');
  await device.getByRole('button', { name: 'Create firm' }).click();
  await device.getByRole('tab', { name: 'Cases' }).waitFor();
}

export async function signUpAndJoinFirm(
  device: Device,
  displayName: string,
  inviteCode: string,
): Promise<void> {
  await signUp(device, 'Join a firm', displayName);
  await device.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode);
  await device.getByRole('button', { name: 'Join firm' }).click();
  await device.getByRole('tab', { name: 'Cases' }).waitFor();
}

export async function openSettingsRow(device: Device, name: string): Promise<void> {
  await device.getByRole('tab', { name: /Settings|Réglages/ }).click();
  await device.getByRole('button', { name }).click();
}
