import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { pullAll, pushAcceptedMutations, pushCase } from '../../test/helpers/apiClient';
import {
  buildMutation,
  buildPartyCreate,
  buildVisitCreate,
  SAMPLE_CASE_FIELDS,
} from '../../test/helpers/mutationBuilders';
import { pressButton, pressControl } from '../../test/helpers/pressControl';
import { renderApp } from '../../test/helpers/renderApp';
import { setUpFakeServer } from '../../test/helpers/setUpFakeServer';
import { readCaseRows, syncDevice } from '../../test/helpers/testDevice';

const YESTERDAY_MORNING = set(subDays(new Date(), 1), { hours: 9, minutes: 0 }).toISOString();
const firm = setUpFakeServer();

async function openCase(device) {
  await renderApp(device);
  fireEvent.press(await screen.findByText(SAMPLE_CASE_FIELDS.title));
  return device;
}

async function pushCaseWithOpenVisit() {
  const caseId = await pushCase(firm.admin);
  await pushAcceptedMutations(firm.admin, [
    buildVisitCreate({ caseId, arrivedAt: YESTERDAY_MORNING }),
  ]);
}

it('asks for the departure time of a visit left open, and labels it', async () => {
  await pushCaseWithOpenVisit();
  await openCase(await firm.createAdminDevice());

  await pressButton('Leave');
  fireEvent.changeText(await screen.findByLabelText('Departure, time'), '10:15');
  await pressButton('Save');
  await pressButton(/Yesterday, 09:00–10:15/);

  expect(await screen.findByText('Entered afterwards')).toBeOnTheScreen();
});

it('offers a clerk no change to the visit of a colleague', async () => {
  await pushCaseWithOpenVisit();
  await openCase(await firm.createMemberDevice('clerk'));

  await pressButton(/Visit in progress/);
  await pressButton(/Visit 1/);

  expect(await screen.findByText(/Only its author or an admin/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Enter time|Add person|in error/ })).toBeNull();
});

it('plans a visit and cancels it', async () => {
  await pushCase(firm.admin);
  await openCase(await firm.createAdminDevice());
  await pressButton('Plan visit');
  fireEvent.changeText(await screen.findByLabelText('Date and time, time'), '14:30');
  await pressButton('Save');
  await screen.findByText('Planned for tomorrow at 14:30');

  await pressButton('Reschedule');
  await pressButton('Cancel the visit');
  await pressButton('Cancel the visit');

  expect(await screen.findByRole('button', { name: 'Plan visit' })).toBeOnTheScreen();
});

it('asks which of two addressees was served', async () => {
  const caseId = await pushCase(firm.admin, { type: 'service' });
  const daniel = buildPartyCreate({ caseId, name: 'Daniel Price', role: 'addressee' });
  const helen = buildPartyCreate({ caseId, name: 'Helen Price', role: 'addressee' });
  await pushAcceptedMutations(firm.admin, [daniel, helen]);
  const device = await openCase(await firm.createAdminDevice());
  await pressButton('Record attempt');
  await pressControl('radio', 'Served in person');
  await pressButton('Save attempt');
  await screen.findByText('Choose the addressee.');

  await pressControl('radio', 'Helen Price');
  await pressButton('Save attempt');

  await waitFor(async () =>
    expect((await readCaseRows(device, caseId)).visits).toMatchObject([
      { recipientPartyId: helen.payload.id },
    ]),
  );
});

it('still sends an attempt that was being typed when the case was reassigned', async () => {
  const device = await firm.createMemberDevice('officer');
  const assigneeId = device.session.account.memberId;
  const id = await pushCase(firm.admin, { type: 'service', assigneeId });
  await syncDevice(device);
  await openCase(device);
  await pressButton('Record attempt');
  await pressControl('radio', 'Left with someone');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Helen Price');
  await pushAcceptedMutations(firm.admin, [buildMutation('case.update', { id, assigneeId: null })]);
  await act(() => syncDevice(device));
  await screen.findByText(/What you save here is still sent/);

  await pressButton('Save attempt');
  await screen.findByText('You no longer have access to this case');
  await act(() => syncDevice(device));

  expect((await pullAll(firm.admin)).changes).toMatchObject({
    caseParties: [{ name: 'Helen Price' }],
    visits: [{ outcome: 'left_with_person' }],
  });
});
