import { buildInventoryItemCreate, buildPhotoCreate } from '../../../test/helpers/mutationBuilders';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import { addCase, readCaseRows } from '../../../test/helpers/testDevice';
import { saveInventoryItem } from './inventory';

const firm = setUpFakeServer();
let device;
let caseId;

beforeEach(async () => {
  device = await firm.createAdminDevice();
  caseId = await addCase(device, { type: 'enforcement' });
});

async function buildItemWithPhoto(caption) {
  const { payload: photo } = buildPhotoCreate({ caseId, caption });
  await device.session.writer.commitMutation('photo.create', photo);
  return buildInventoryItemCreate({ caseId, description: 'Oak table', photoId: photo.id }).payload;
}

it.each([
  ['', 'Oak table'],
  ['Scratched top', 'Scratched top'],
])('leaves a captured photo that had caption "%s" with "%s"', async (caption, expectedCaption) => {
  const item = await buildItemWithPhoto(caption);

  await saveInventoryItem(device.session, { item, capturedPhotoId: item.photoId });

  expect((await readCaseRows(device, caseId)).photos).toMatchObject([{ caption: expectedCaption }]);
});

it('does not caption a photo that was chosen from the case', async () => {
  await saveInventoryItem(device.session, { item: await buildItemWithPhoto('') });

  expect((await readCaseRows(device, caseId)).photos).toMatchObject([{ caption: '' }]);
});

it('keeps a change to another field that was made while the form was open', async () => {
  const { payload: item } = buildInventoryItemCreate({ caseId });
  await saveInventoryItem(device.session, { item });
  await device.session.writer.commitMutation('inventoryItem.update', {
    id: item.id,
    caseId,
    quantity: 7,
  });

  await saveInventoryItem(device.session, {
    item: { ...item, serialNumber: 'A1' },
    initialItem: item,
  });

  expect((await readCaseRows(device, caseId)).inventoryItems).toMatchObject([
    { quantity: 7, serialNumber: 'A1' },
  ]);
});

it('keeps a new value that was saved while the form held the previous one', async () => {
  const unitValue = { cents: 100, currency: 'EUR' };
  const { payload: item } = buildInventoryItemCreate({ caseId, unitValue });
  await saveInventoryItem(device.session, { item });
  const newValue = { cents: 200, currency: 'CHF' };
  await saveInventoryItem(device.session, {
    item: { ...item, unitValue: newValue },
    initialItem: item,
  });

  await saveInventoryItem(device.session, {
    item: { ...item, quantity: 3, unitValue: { ...unitValue } },
    initialItem: item,
  });

  expect((await readCaseRows(device, caseId)).inventoryItems).toMatchObject([
    { quantity: 3, unitValue: newValue },
  ]);
});
