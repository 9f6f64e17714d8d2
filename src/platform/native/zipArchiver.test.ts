import { BEST_SPEED, subscribe, zip } from 'react-native-zip-archive';
import { zipArchiver } from './zipArchiver';

jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: 1,
  subscribe: jest.fn(),
  zip: jest.fn(),
}));

const subscription = { remove: jest.fn() };
const onProgress = jest.fn();
const zipDirectory = () =>
  zipArchiver.zipDirectory('/cache/backup', '/cache/backup.zip', onProgress);

beforeEach(() => {
  jest.resetAllMocks();
  subscribe.mockReturnValue(subscription);
});

it('archives the directory as one source, which preserves subdirectories', async () => {
  await zipDirectory();

  expect(zip).toHaveBeenCalledWith('/cache/backup', '/cache/backup.zip', {
    compressionLevel: BEST_SPEED,
  });
});

it('passes the abort signal to the library', async () => {
  const { signal } = new AbortController();

  await zipArchiver.zipDirectory('/cache/backup', '/cache/backup.zip', onProgress, signal);

  expect(zip.mock.lastCall[2].signal).toBe(signal);
});

it('reports progress while archiving', async () => {
  zip.mockImplementation(async () => subscribe.mock.lastCall[0]({ progress: 0.5 }));

  await zipDirectory();

  expect(onProgress).toHaveBeenCalledWith(0.5);
});

it('removes the progress subscription after a failure', async () => {
  zip.mockRejectedValue(new Error('ERR_ZIP'));

  await expect(zipDirectory()).rejects.toThrow('ERR_ZIP');
  expect(subscription.remove).toHaveBeenCalled();
});
