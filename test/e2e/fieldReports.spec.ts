import { readFile } from 'node:fs/promises';
import type { PayloadInput } from '@jurat/domain/mutations/schemas';
import { pushAcceptedMutations, pushCase, type TestMember } from '../helpers/apiClient';
import { buildMutation } from '../helpers/mutationBuilders';
import { countPdfImages, readPdfText } from '../helpers/pdfReader';
import { fillField, getButton, openCase, pressRow } from './support/commonSteps';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { pushItemInFormerCurrency } from './support/inventorySteps';
import { getReportInput } from './support/reportSteps';

const COORDINATES = /51\.45064.{1,6}2\.59471/g;
const TIME = String.raw`\d\d:\d\d`;

test.slow();

/** Assigns a new case to the device's member, syncs it, and opens it in airplane mode. */
async function openCaseOffline(
  device: Device & { account: TestMember },
  fields: Partial<PayloadInput<'case.create'>>,
) {
  await pushCase(device.account, { ...fields, assigneeId: device.account.member.id });
  await device.reload();
  await openCase(device, fields.title);
  await device.setAirplaneMode(true);
}

async function addPersonAtCaseAddress(device: Device, name: string) {
  await fillField(device, 'Name', name);
  await getButton(device, 'Use the case’s address').click();
  await getButton(device, 'Save').click();
  await expect(device.getByRole('textbox', { name: 'Phone' })).toBeHidden();
}

async function photographArea(device: Device, area: string, caption: string) {
  await device.getByRole('checkbox', { name: area }).click();
  await getButton(device, 'Take photo').click();
  await fillField(device, 'Caption of the last photo', caption);
  await expect(device.getByText('Saving…')).toBeHidden();
}

async function startAttempt(device: Device, outcome: string) {
  await getButton(device, 'Record attempt').click();
  await device.getByRole('radio', { name: outcome }).click();
}

async function fillItem(device: Device, description: string, unitValue: string) {
  await expect(device.getByRole('textbox', { name: 'Description' })).toHaveValue('');
  await expect(getButton(device, 'Detach the photo')).toBeHidden();
  await fillField(device, 'Description', description);
  await fillField(device, 'Estimated value', unitValue);
}

/** Finalises the template, which must have no placeholder but the keys of `textsByPlaceholder`. */
async function finaliseTemplate(device: Device, textsByPlaceholder: Record<string, string>) {
  await device.getByRole('tab', { name: 'Reports' }).click();
  await getButton(device, 'Add report').click();
  await getButton(device, 'Start from the template').click();
  const input = getReportInput(device);
  await expect(input).toHaveValue(/# Closing/);
  const template = await input.inputValue();
  expect(template.match(/\[.+?\]/g)).toEqual(Object.keys(textsByPlaceholder));
  await input.fill(
    template.replace(/\[.+?\]/g, placeholder => textsByPlaceholder[placeholder] ?? ''),
  );
  await getButton(device, 'Finalise').click();
  await device
    .getByRole('dialog')
    .getByRole('button', { name: /^Finalise/ })
    .click();
  await expect(device.getByText('Locked, waiting for sync').last()).toBeVisible();
}

async function reconnectAndSharePdf(device: Device): Promise<Buffer> {
  await device.setAirplaneMode(false);
  await expect(getButton(device, 'Share PDF')).toBeEnabled({ timeout: 30_000 });
  const { path } = await device.receiveSharedFile(getButton(device, 'Share PDF'));
  await test.info().attach('report.pdf', { path, contentType: 'application/pdf' });
  return readFile(path);
}

test('a finding across three rooms', async ({ openMemberDevice }) => {
  const device = await openMemberDevice('officer');
  await openCaseOffline(device, { description: 'Record the water damage in each room.' });

  await getButton(device, 'Arrive').click();
  await getButton(device, 'Who is present?').click();
  await getButton(device, 'Add person').click();
  await addPersonAtCaseAddress(device, 'Marta Kowalski');
  await getButton(device, 'Save').click();
  await getButton(device, 'Back').click();
  await getButton(device, 'Add photo').click();
  await photographArea(device, 'Kitchen', 'Brown stain on the ceiling, 40 cm wide');
  await photographArea(device, 'Bathroom', 'Cracked tiles beside the bath');
  await photographArea(device, 'Bedroom', 'Mould along the north wall');
  await getButton(device, 'Done').click();
  await getButton(device, 'Leave').click();
  await finaliseTemplate(device, {
    '[who allowed entry, or the order relied on]': 'The occupant let me in.',
    '[who said what, or that no statement was made]': 'No statement was made.',
  });
  const pdf = await reconnectAndSharePdf(device);

  const text = readPdfText(pdf);
  expect(text).toContain('Marta Kowalski (occupant), of 14 Mill Lane, Bristol');
  expect(text).toMatch(new RegExp(`at ${TIME}, I attended at 14 Mill Lane, Bristol`));
  expect(text).toMatch(
    new RegExp(`in the presence of Marta Kowalski .occupant.. I left at ${TIME}`),
  );
  expect(text).toMatch(/Kitchen . Brown stain on the ceiling, 40 cm wide \(Photo 1\)/);
  expect(text).toMatch(/Bathroom . Cracked tiles beside the bath \(Photo 2\)/);
  expect(text).toMatch(/Bedroom . Mould along the north wall \(Photo 3\)/);
  // The arrival, the departure and the three photos.
  expect(text.match(COORDINATES)).toHaveLength(5);
  expect(countPdfImages(pdf)).toBe(3);
});

test('a service achieved at the third attempt', async ({ openMemberDevice }) => {
  const device = await openMemberDevice('officer');
  await openCaseOffline(device, {
    type: 'service',
    title: 'Serve claim form',
    description: 'Serve the claim form on the defendant.',
  });

  await startAttempt(device, 'No answer');
  await getButton(device, 'Save attempt').click();
  await pressRow(device, '1 attempt');
  await pressRow(device, 'Add the addressee');
  await addPersonAtCaseAddress(device, 'Daniel Price');
  await startAttempt(device, 'Notice left');
  await getButton(device, 'Save attempt').click();
  await startAttempt(device, 'Left with someone');
  await fillField(device, 'Name', 'Helen Price');
  await fillField(device, 'Capacity', 'Spouse');
  await getButton(device, 'Save attempt').click();
  await getButton(device, 'Back').click();
  await finaliseTemplate(device, {
    '[documents to be served]': 'A claim form and particulars of claim.',
    '[checks made to confirm the address]': 'The name is on the letterbox.',
  });

  const text = readPdfText(await reconnectAndSharePdf(device));
  expect(text).toContain('Service is to be made on Daniel Price, of 14 Mill Lane, Bristol.');
  expect(text).toMatch(
    /Attempt 1\..+There was no answer\. Attempt 2\..+I left a notice\. Attempt 3\./,
  );
  expect(text).toContain('I left the documents with Helen Price (Spouse) during my visit of');
  expect(text).toMatch(
    /Schedule of attempts.+No answer.+Notice left.+Left with someone.+Helen Price/,
  );
  expect(text.match(COORDINATES)).toHaveLength(3);
});

test("an attempt keeps its address when the case's changes", async ({ openMemberDevice }) => {
  const device = await openMemberDevice('officer');
  const { account } = device;
  const id = await pushCase(account, { type: 'service', assigneeId: account.member.id });
  await device.reload();
  await openCase(device);
  await startAttempt(device, 'Not at this address');
  await getButton(device, 'Save attempt').click();
  await expect(getButton(device, 'Save attempt')).toBeHidden();

  await pushAcceptedMutations(account, [
    buildMutation('case.update', { id, address: '9 New Street' }),
  ]);
  await device.reload();
  await openCase(device);
  await pressRow(device, '1 attempt');

  await expect(
    device.getByRole('button', { name: /Not at this address.+14 Mill Lane/ }),
  ).toBeVisible();
});

test('an enforcement with five items', async ({ openMemberDevice }) => {
  const device = await openMemberDevice('officer');
  await openCaseOffline(device, {
    type: 'enforcement',
    title: 'Take control of café equipment',
    description: 'Enforce the judgment for unpaid rent.',
  });

  await getButton(device, 'People').click();
  await getButton(device, 'Add person').click();
  await addPersonAtCaseAddress(device, 'Luca Romano');
  await getButton(device, 'Back').click();
  await getButton(device, 'Arrive').click();
  await getButton(device, 'Who is present?').click();
  await device.getByRole('checkbox', { name: 'Luca Romano' }).click();
  await getButton(device, 'Save').click();
  await getButton(device, 'Back').click();

  await getButton(device, 'Goods').click();
  await getButton(device, 'Add item').click();
  await fillItem(device, 'Espresso machine', '1 250,50');
  await fillField(device, 'Serial number', 'LM-20417');
  await getButton(device, 'Take photo').click();
  await expect(getButton(device, 'Pick from gallery')).toBeVisible();
  await getButton(device, 'Take photo').click();
  await expect(getButton(device, 'Detach the photo')).toBeVisible();
  await getButton(device, 'Save and add another').click();
  await fillItem(device, 'Display fridge', '1,250.50');
  await getButton(device, 'Save and add another').click();
  await fillItem(device, 'Convection oven', '1.200');
  await getButton(device, 'Save and add another').click();
  await pressRow(device, '1,200.00');
  await fillItem(device, 'Oak chair', '25');
  await fillField(device, 'Quantity', '12');
  await getButton(device, 'Save and add another').click();
  await fillItem(device, 'Coffee grinder', '199');
  await getButton(device, 'Save').click();
  await expect(device.getByText('€4,200.00', { exact: true })).toBeVisible();
  await getButton(device, 'Back').click();
  await expect(device.getByRole('button', { name: /^Photo 1, Espresso machine/ })).toBeVisible();
  await getButton(device, 'Leave').click();
  await finaliseTemplate(device, {
    '[court, date and reference of the judgment or warrant]':
      'Bristol County Court, claim K4QZ1207.',
    '[principal, interest, costs and total owed]': '€3,900.00, costs included.',
    '[who allowed entry, or the order relied on]': 'The debtor let me in.',
    '[demand made and the reply]': 'I demanded payment, and none was made.',
    '[outcome of the enforcement]': 'I took control of the goods.',
  });
  const pdf = await reconnectAndSharePdf(device);

  const text = readPdfText(pdf);
  expect(text).toContain('Enforcement is sought against Luca Romano, of 14 Mill Lane, Bristol.');
  expect(text).toContain('in the presence of Luca Romano (debtor)');
  expect(text).toContain('The total estimated value is €4,200.00.');
  expect(text).toContain('1 Espresso machine LM-20417 1 €1,250.50 €1,250.50');
  expect(text).toMatch(/2 Display fridge . 1 €1,250.50 €1,250.50 3 Convection oven . 1 €1,200.00/);
  expect(text).toMatch(/4 Oak chair . 12 €25.00 €300.00 5 Coffee grinder . 1 €199.00/);
  expect(countPdfImages(pdf)).toBe(0);
});

test.describe('after the firm changes its currency', () => {
  let device: Device;

  test.beforeEach(async ({ firmAdmin, openMemberDevice }) => {
    await pushItemInFormerCurrency(firmAdmin);
    device = await openMemberDevice('admin');
    await openCase(device);
    await pressRow(device, 'Goods');
  });

  test('only new items take the new currency', async () => {
    await getButton(device, 'Add item').click();
    await fillItem(device, 'Lathe', '400');
    await getButton(device, 'Save').click();

    await expect(device.getByText('€900.00 + £400.00', { exact: true })).toBeVisible();
  });

  test('an earlier value can be entered again in the new currency', async () => {
    await pressRow(device, 'Workbench');
    await device.getByRole('radio', { name: 'GBP' }).click();
    await fillField(device, 'Estimated value', '£780');
    await getButton(device, 'Save').click();

    await expect(device.getByRole('button', { name: /Workbench.+£780\.00/ })).toBeVisible();
  });
});
