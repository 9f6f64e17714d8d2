import { readFileSync, writeFileSync } from 'node:fs';
import { MAX_MEDIA_BYTES } from '@jurat/domain/model/media';
import { pushCase } from '../helpers/apiClient';
import { createPdf } from '../helpers/sampleFiles';
import { getButton } from './support/commonSteps';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

const PDF = createPdf();

let device: Device;

function pickDocument(name: string, buffer: Buffer) {
  const file = { name, buffer, mimeType: 'application/octet-stream' };
  return device.pickFiles(getButton(device, 'Add document'), [file]);
}

test.beforeEach(async ({ firmAdmin, openMemberDevice }) => {
  await pushCase(firmAdmin, { title: 'Water damage' });
  device = await openMemberDevice('admin');
  await getButton(device, /Water damage/).click();
  await device.getByRole('tab', { name: 'Documents' }).click();
});

test('adds and opens a document with accents, symbols and an upper-case extension', async () => {
  await pickDocument('État des lieux n°2 (50% signé).PDF'.normalize('NFD'), PDF);
  await getButton(device, 'Save').click();

  const { path } = await device.receiveSharedFile(
    getButton(device, /^État des lieux n°2 \(50% signé\) PDF/),
  );

  expect(readFileSync(path)).toEqual(PDF);
});

test('deletes a document after a confirmation', async () => {
  await pickDocument('Lease.pdf', PDF);
  await getButton(device, 'Save').click();

  await getButton(device, 'Actions for Lease').click();
  await getButton(device, 'Delete').click();
  await device
    .getByRole('dialog', { name: 'Delete “Lease”?' })
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(device.getByText('No documents yet')).toBeVisible();
});

test('rejects a file over the size limit', async () => {
  const filePath = test.info().outputPath('Survey.pdf');
  writeFileSync(filePath, Buffer.concat([PDF], MAX_MEDIA_BYTES + 1));

  await device.pickFiles(getButton(device, 'Add document'), [filePath]);

  await expect(device.getByText('This file is larger than 25 MB.')).toBeVisible();
});

test('rejects a text file with a PDF extension', async () => {
  await pickDocument('Notes.pdf', Buffer.from('Plain text'));

  await expect(device.getByText('This file is not a PDF or an image.')).toBeVisible();
});
