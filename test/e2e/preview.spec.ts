import { expect, test } from './support/fixtures';

test('fails requests in airplane mode, also after a relaunch', async ({
  firmAdmin,
  openDevice,
}) => {
  const device = await openDevice('Pixel 9');
  await device.setAirplaneMode(true);

  await device.reload();

  await expect(device.signIn(firmAdmin)).rejects.toThrow('NetworkError');
});

test('signs in with a demo login', async ({ openDemoDevice }) => {
  const device = await openDemoDevice();

  await expect(device.getByRole('heading', { name: 'Cases', exact: true })).toBeVisible();
});
