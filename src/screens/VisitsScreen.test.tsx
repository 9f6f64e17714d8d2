import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { pushAcceptedMutations, pushCase } from '../../test/helpers/apiClient';
import {
  buildPartyCreate,
  buildVisitCreate,
  SAMPLE_CASE_FIELDS,
} from '../../test/helpers/mutationBuilders';
import { renderApp } from '../../test/helpers/renderApp';
import { setUpFakeServer } from '../../test/helpers/setUpFakeServer';
import { readCaseRows } from '../../test/helpers/testDevice';

const YESTERDAY_MORNING = set(subDays(new Date(), 1), { hours: 9, minutes: 0 }).toISOString();
const firm = setUpFakeServer();

async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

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

  await pressControl('Leave');
  fireEvent.changeText(await screen.findByLabelText('Departure, time'), '10:15');
  await pressControl('Save');
  await pressControl(/Yesterday at 09:00–10:15/);

  expect(await screen.findByText('Entered afterwards')).toBeOnTheScreen();
});

it('offers a clerk no change to the visit of a colleague', async () => {
  await pushCaseWithOpenVisit();
  await openCase(await firm.createMemberDevice('clerk'));

  await pressControl(/Visit in progress/);
  await pressControl(/Visit 1/);

  expect(await screen.findByText(/Only its author or an admin/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Enter time|Add person|in error/ })).toBeNull();
});

it('plans a visit and cancels it', async () => {
  await pushCase(firm.admin);
  await openCase(await firm.createAdminDevice());
  await pressControl('Plan visit');
  fireEvent.changeText(await screen.findByLabelText('Date and time, time'), '14:30');
  await pressControl('Save');
  await screen.findByText('Planned: Tomorrow at 14:30');

  await pressControl('Reschedule');
  await pressControl('Cancel the visit');
  await pressControl('Cancel the visit');

  expect(await screen.findByRole('button', { name: 'Plan visit' })).toBeOnTheScreen();
});

it('asks which of two addressees was served', async () => {
  const caseId = await pushCase(firm.admin, { type: 'service' });
  const daniel = buildPartyCreate({ caseId, name: 'Daniel Price', role: 'addressee' });
  const helen = buildPartyCreate({ caseId, name: 'Helen Price', role: 'addressee' });
  await pushAcceptedMutations(firm.admin, [daniel, helen]);
  const device = await openCase(await firm.createAdminDevice());
  await pressControl('Record attempt');
  await pressControl('Served in person', 'radio');
  await pressControl('Save attempt');
  await screen.findByText('Choose the addressee.');

  await pressControl('Helen Price', 'radio');
  await pressControl('Save attempt');

  await waitFor(async () =>
    expect((await readCaseRows(device, caseId)).visits).toMatchObject([
      { recipientPartyId: helen.payload.id },
    ]),
  );
});
