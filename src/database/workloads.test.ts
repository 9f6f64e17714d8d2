import { setUpFakeServer } from '../../test/helpers/setUpFakeServer';
import { addCase } from '../../test/helpers/testDevice';
import { listWorkloads } from './workloads';

const firm = setUpFakeServer();
const TODAY = '2099-06-15';

it('counts a case as overdue from the day after its due date', async () => {
  const device = await firm.createAdminDevice();
  const memberId = firm.admin.member.id;
  await addCase(device, { assigneeId: memberId, dueDate: '2099-06-14' });
  await addCase(device, { assigneeId: memberId, dueDate: TODAY });

  const workloads = await listWorkloads(device.session.store.database, TODAY);

  expect(workloads).toEqual([{ memberId, openCount: 2, overdueCount: 1 }]);
});

it('does not count a withdrawn case', async () => {
  const device = await firm.createAdminDevice();
  const id = await addCase(device, { assigneeId: firm.admin.member.id });
  await device.session.writer.commitMutation('case.withdraw', { id, reason: 'Duplicate' });

  expect(await listWorkloads(device.session.store.database, TODAY)).toEqual([]);
});
