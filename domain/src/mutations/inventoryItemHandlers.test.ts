import { applyTestMutation, OCCURRED_AT } from '../../../test/helpers/applyTestMutation';
import { buildInventoryItemCreate, buildMutation } from '../../../test/helpers/mutationBuilders';
import { buildInventoryItem, CASE_ID, CREATED_AT } from '../../../test/helpers/rowBuilders';
import { NO_CHANGE } from './handlerResult';

function applyToItem(type, item, fields) {
  const mutation = buildMutation(type, { id: item.id, caseId: CASE_ID, ...fields });
  return applyTestMutation(mutation, { inventoryItems: [item] });
}

it('adds an item with its quantity and value', () => {
  const fields = { quantity: 3, unitValue: { cents: 125_050, currency: 'EUR' } };

  const { rows } = applyTestMutation(buildInventoryItemCreate({ caseId: CASE_ID, ...fields }));

  expect(rows.inventoryItems).toMatchObject([fields]);
});

it('clears a value that an update sets to null', () => {
  const item = buildInventoryItem({ unitValue: { cents: 500, currency: 'EUR' } });

  const { rows } = applyToItem('inventoryItem.update', item, { unitValue: null });

  expect(rows.inventoryItems).toEqual([{ ...item, unitValue: null }]);
});

it('audits the previous quantity', () => {
  const item = buildInventoryItem({ quantity: 1 });

  const { auditEntries } = applyToItem('inventoryItem.update', item, { quantity: 2 });

  expect(auditEntries[0].changes).toEqual([{ field: 'quantity', previousValue: 1, value: 2 }]);
});

it('leaves a tombstone for a deleted item', () => {
  const { rows } = applyToItem('inventoryItem.delete', buildInventoryItem());

  expect(rows.inventoryItems[0].deletedAt).toBe(OCCURRED_AT);
});

it('deletes an item only once', () => {
  const item = buildInventoryItem({ deletedAt: CREATED_AT });

  expect(applyToItem('inventoryItem.delete', item)).toMatchObject(NO_CHANGE);
});
