import { randomUUID } from 'node:crypto';
import { getErrorDetail } from '@jurat/domain/errors';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import { addCase, waitForSessionTransitions } from '../../../test/helpers/testDevice';
import { countQueuedItems } from '../../database/queuedItems';
import { openLocalStore } from '../localStore';
import { transferFormerStores } from './formerStores';

const firm = setUpFakeServer();

async function endSessionWithCode(device, code) {
  device.platform.network.stubNextResponse('/sync/push', 401, { error: getErrorDetail(code) });
  await device.session.syncEngine.runSync();
  await waitForSessionTransitions(device);
}

async function countTransferredItems({ platform }, account) {
  await transferFormerStores(platform, account, firm.admin.firm.id);
  const { database } = await openLocalStore(platform, account);
  return (await countQueuedItems(database)).pendingCount;
}

it.each([
  [1, 'a revoked device', 'device_revoked', {}],
  [0, 'a deleted account', 'account_deleted', {}],
  [0, 'another server', 'device_revoked', { serverUrl: 'https://other.example.org' }],
])(
  'transfers %i queued case from the store of %s',
  async (expectedCount, _origin, code, overrides) => {
    const device = await firm.createAdminDevice();
    const newAccount = { ...device.session.account, memberId: randomUUID(), ...overrides };
    await addCase(device);
    await endSessionWithCode(device, code);

    expect(await countTransferredItems(device, newAccount)).toBe(expectedCount);
  },
);
