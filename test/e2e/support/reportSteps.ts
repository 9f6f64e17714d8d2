import type { Device } from './device';
import { openCase } from './commonSteps';

export function getReportInput(device: Device) {
  return device.getByRole('textbox', { name: /Report text|Texte du rapport/ });
}

export async function openReportsSection(device: Device, title?: string) {
  await openCase(device, title);
  await device.getByRole('tab', { name: /Reports|Rapports/ }).click();
}

/** Selects the first occurrence of `text` in the editor. */
export async function selectReportText(device: Device, text: string) {
  const input = getReportInput(device);
  await input.focus();
  await input.evaluate((element: HTMLTextAreaElement, selectedText) => {
    const start = element.value.indexOf(selectedText);
    element.setSelectionRange(start, start + selectedText.length);
  }, text);
  await input.press('Shift');
}
