import { SAMPLE_CASE_FIELDS } from '../../helpers/mutationBuilders';
import type { Device } from './device';

export async function openCase(device: Device, title = SAMPLE_CASE_FIELDS.title) {
  await device.getByRole('searchbox').fill(title);
  await device.getByRole('button', { name: title }).click();
}

/** An overlay comes after its screen, so the last match is the button that can be pressed. */
export function getButton(device: Device, name: string | RegExp) {
  return device.getByRole('button', { name, exact: true }).last();
}

export function pressButton(device: Device, name: string) {
  return getButton(device, name).click();
}

/** Presses the topmost button whose name contains `text`. */
export function pressRow(device: Device, text: string) {
  return device.getByRole('button', { name: text }).last().click();
}

export function fillField(device: Device, label: string, text: string) {
  return device.getByRole('textbox', { name: label, exact: true }).fill(text);
}
