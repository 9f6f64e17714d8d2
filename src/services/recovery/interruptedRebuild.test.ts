import { pullAll } from '../../../test/helpers/apiClient';
import { syncAndUpload } from '../../../test/helpers/deviceMedia';
import {
  createCorruptDevice,
  PENDING_NOTE,
  runRecovery,
} from '../../../test/helpers/recoveryDevices';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import { interruptStorage } from '../../../test/helpers/storeDamage';
import { restartDevice, signInDevice } from '../../../test/helpers/testDevice';

/** An upper bound on the file operations and transactions of one rebuild and its download. */
const REBUILD_OPERATION_COUNT = 22;

const firm = setUpFakeServer();

describe('an interrupted rebuild', () => {
  const operationLimits = [...Array(REBUILD_OPERATION_COUNT).keys()];
  const deliveredWork = {
    notes: [{ text: PENDING_NOTE }],
    photos: [{ mediaUrl: expect.any(String) }],
  };

  async function restartAfterInterruption(operationLimit) {
    const { device } = await createCorruptDevice(firm.admin);
    interruptStorage(device, operationLimit);
    await runRecovery(device);
    return restartDevice(device);
  }

  it('is tested at each of its operations', async () => {
    const { device } = await createCorruptDevice(firm.admin);
    const countOperations = interruptStorage(device, Infinity);

    await runRecovery(device);

    expect(countOperations()).toBeLessThanOrEqual(REBUILD_OPERATION_COUNT);
  });

  it.each(operationLimits)(
    'loses nothing after %i operations and a second Recover',
    async limit => {
      const device = await restartAfterInterruption(limit);

      await runRecovery(device);
      await syncAndUpload(device);

      expect((await pullAll(firm.admin)).changes).toMatchObject(deliveredWork);
    },
  );

  it.each(operationLimits)('loses nothing after %i operations and a sign-out', async limit => {
    const device = await restartAfterInterruption(limit);

    await device.runtime.sessionManager.signOut();
    await signInDevice(device, firm.admin);
    await runRecovery(device);
    await syncAndUpload(device);

    expect((await pullAll(firm.admin)).changes).toMatchObject(deliveredWork);
  });
});
