import { subDays } from 'date-fns/subDays';
import {
  fillField,
  getButton,
  openCase,
  pressButton,
  pressRow,
} from '../../test/e2e/support/commonSteps';
import { expect, test } from '../../test/e2e/support/fixtures';
import { pushItemInFormerCurrency } from '../../test/e2e/support/inventorySteps';
import { pushAcceptedMutations, pushCase } from '../../test/helpers/apiClient';
import {
  buildMutation,
  buildPartyCreate,
  buildVisitCreate,
} from '../../test/helpers/mutationBuilders';
import { pushCaseInStatus } from '../../test/helpers/pushCaseInStatus';
import { captureScreen } from './support/captureScreen';

test('people and visits', async ({ openDemoDevice, t }) => {
  const device = await openDemoDevice();
  await openCase(device, 'Water damage, second-floor flat');
  await captureScreen(device, 'field-card');
  await device.setAirplaneMode(true);
  await pressButton(device, t('fieldRecords:plan.changeShort'));
  await captureScreen(device, 'field-plan');
  await pressButton(device, t('common:actions.cancel'));
  await pressButton(device, t('fieldRecords:visit.arrive'));
  await pressButton(device, t('fieldRecords:visit.presentPrompt'));
  await device.getByRole('checkbox').first().click();
  await captureScreen(device, 'field-visit');
  await pressButton(device, t('fieldRecords:visit.retract.action'));
  await captureScreen(device, 'field-visit-retract');
  await pressButton(device, t('fieldRecords:visit.retract.confirm'));
  await expect(device.getByRole('dialog')).toHaveCount(0);
  await captureScreen(device, 'field-visits');
  await pressButton(device, t('fieldRecords:visits.addPast'));
  await pressButton(device, t('common:actions.save'));
  await captureScreen(device, 'field-visit-past');
  await pressButton(device, t('common:actions.cancel'));
  await pressButton(device, t('common:actions.back'));

  await pressRow(device, t('fieldRecords:parties.title'));
  await captureScreen(device, 'field-people');
  await pressButton(device, t('fieldRecords:parties.add'));
  await captureScreen(device, 'field-person');
});

test('attempts', async ({ openDemoDevice, t }) => {
  const device = await openDemoDevice();
  await openCase(device, 'Serve claim form');
  await captureScreen(device, 'field-card-service');
  await pressRow(device, t('fieldRecords:attempts.count', { count: 2 }));
  await captureScreen(device, 'field-attempts');
  await device.setAirplaneMode(true);
  await pressButton(device, t('fieldRecords:attempts.record'));
  await device.getByRole('radio', { name: t('common:serviceOutcome.left_with_person') }).click();
  await fillField(device, t('fieldRecords:parties.name'), 'Helen Price');
  await fillField(device, t('fieldRecords:attempts.capacity'), 'Spouse');
  await captureScreen(device, 'field-attempt');
  await pressButton(device, t('fieldRecords:attempts.save'));
  await pressRow(device, 'Helen Price');
  await captureScreen(device, 'field-attempt-details');
  await pressButton(device, t('common:actions.done'));
  await pressButton(device, t('fieldRecords:attempts.addPast'));
  await device.getByRole('radio', { name: t('common:serviceOutcome.refused') }).click();
  await captureScreen(device, 'field-attempt-past');
});

test('attempts at two addresses', async ({ firmAdmin, openMemberDevice, t }) => {
  const caseId = await pushCase(firmAdmin, { type: 'service' });
  const arrivedAt = subDays(new Date(), 3).toISOString();
  const address = 'Flat 2, 118 Old Market Street, Bath';
  await pushAcceptedMutations(firmAdmin, [
    buildVisitCreate({ caseId, address, arrivedAt, outcome: 'not_at_address' }),
    buildVisitCreate({ caseId, outcome: 'no_answer' }),
  ]);
  const device = await openMemberDevice('admin');
  await openCase(device);
  await pressRow(device, t('fieldRecords:attempts.count', { count: 2 }));
  await captureScreen(device, 'field-attempts-addresses');
  await pressRow(device, address);
  await getButton(device, t('fieldRecords:parties.useCaseAddress')).scrollIntoViewIfNeeded();
  await captureScreen(device, 'field-attempt-address');
});

test('goods', async ({ openDemoDevice, t }) => {
  const device = await openDemoDevice();
  await openCase(device, 'Take control of café equipment');
  await device.getByRole('tab', { name: t('caseDetail:sections.history') }).click();
  await expect(device.getByRole('progressbar')).toBeHidden();
  await device.mouse.wheel(0, 200);
  await captureScreen(device, 'field-card-enforcement');
  await device.setAirplaneMode(true);
  await pressRow(device, t('fieldRecords:inventory.title'));
  await pressButton(device, t('fieldRecords:inventory.add'));
  await fillField(device, t('fieldRecords:inventory.unitValue'), '12,50,0');
  await pressButton(device, t('common:actions.save'));
  await captureScreen(device, 'field-item-invalid');
  await fillField(
    device,
    t('fieldRecords:inventory.description'),
    'Glass-fronted cake display, 120 cm',
  );
  await fillField(device, t('fieldRecords:inventory.unitValue'), '1,250');
  await pressButton(device, t('fieldRecords:inventory.takePhoto'));
  await expect(getButton(device, t('camera:pickFromGallery'))).toBeVisible();
  await pressButton(device, t('camera:takePhoto'));
  await expect(getButton(device, t('fieldRecords:inventory.detachPhoto'))).toBeVisible();
  await captureScreen(device, 'field-item');
  await pressButton(device, t('fieldRecords:inventory.saveAndAdd'));
  await captureScreen(device, 'field-item-ambiguous');
  await pressRow(device, '250');
  await pressButton(device, t('fieldRecords:inventory.choosePhoto'));
  await captureScreen(device, 'field-item-photos');
  await device.reload();
  await openCase(device, 'Take control of café equipment');
  await pressRow(device, t('fieldRecords:inventory.title'));
  await captureScreen(device, 'field-goods');
});

test('goods in two currencies', async ({ firmAdmin, openMemberDevice, t }) => {
  await pushItemInFormerCurrency(firmAdmin);
  const device = await openMemberDevice('admin');
  await openCase(device);
  await pressRow(device, t('fieldRecords:inventory.title'));
  await pressButton(device, t('fieldRecords:inventory.add'));
  await fillField(device, t('fieldRecords:inventory.description'), 'Lathe');
  await fillField(device, t('fieldRecords:inventory.unitValue'), '12400');
  await pressButton(device, t('common:actions.save'));
  await captureScreen(device, 'field-goods-currencies');
  await pressRow(device, 'Workbench');
  await captureScreen(device, 'field-item-currency');
});

test('empty lists', async ({ firmAdmin, openMemberDevice, t }) => {
  await pushCase(firmAdmin, { type: 'enforcement' });
  const device = await openMemberDevice('admin');
  await openCase(device);
  await pressRow(device, t('fieldRecords:visits.emptyTitle'));
  await captureScreen(device, 'field-visits-empty');
  await pressButton(device, t('common:actions.back'));
  await pressRow(device, t('fieldRecords:parties.title'));
  await captureScreen(device, 'field-people-empty');
  await pressButton(device, t('common:actions.back'));
  await pressRow(device, t('fieldRecords:inventory.title'));
  await captureScreen(device, 'field-goods-empty');
});

test('a visit left open', async ({ openMemberDevice, t }) => {
  const device = await openMemberDevice('admin');
  const caseId = await pushCase(device.account);
  const arrivedAt = subDays(new Date(), 1).toISOString();
  await pushAcceptedMutations(device.account, [buildVisitCreate({ caseId, arrivedAt })]);
  await device.reload();
  await openCase(device);
  await pressButton(device, t('fieldRecords:visit.leave'));
  await captureScreen(device, 'field-departure');
});

test('an archived case', async ({ firmAdmin, openMemberDevice, t }) => {
  const id = await pushCaseInStatus(firmAdmin, 'closed', { type: 'service' });
  await pushAcceptedMutations(firmAdmin, [
    buildVisitCreate({ caseId: id, outcome: 'not_at_address', enteredAfterwards: true }),
    buildMutation('case.transition', { id, fromStatus: 'closed', toStatus: 'archived' }),
  ]);
  const device = await openMemberDevice('clerk');
  await openCase(device);
  await pressRow(device, t('fieldRecords:attempts.count', { count: 1 }));
  await captureScreen(device, 'field-attempts-archived');
  await pressRow(device, t('common:serviceOutcome.not_at_address'));
  await captureScreen(device, 'field-attempt-archived');
});

test('a rejected change', async ({ firmAdmin, openMemberDevice, t }) => {
  const id = await pushCaseInStatus(firmAdmin, 'closed');
  await pushAcceptedMutations(firmAdmin, [buildPartyCreate({ caseId: id, name: 'Dana Whitlock' })]);
  const device = await openMemberDevice('clerk');
  await device.setAirplaneMode(true);
  await openCase(device);
  await pressRow(device, t('fieldRecords:parties.title'));
  await pressRow(device, 'Dana Whitlock');
  await fillField(device, t('fieldRecords:parties.phone'), '07700 900123');
  await captureScreen(device, 'field-person-edit');
  await pressButton(device, t('common:actions.save'));
  await pushAcceptedMutations(firmAdmin, [
    buildMutation('case.transition', { id, fromStatus: 'closed', toStatus: 'archived' }),
  ]);
  await device.setAirplaneMode(false);
  await expect(device.getByText(t('fieldRecords:failed.message'))).toBeVisible();
  await captureScreen(device, 'field-people-failed');
});
