import * as NativeFs from '@dr.pogodin/react-native-fs';
import { deleteAbandonedImports } from './abandonedImports';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  TemporaryDirectoryPath: '/tmp',
  exists: async () => true,
  readdir: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it.each([
  'VisionCamera_4417203.jpg',
  'rn_image_picker_lib_temp_6f1c2a9e-3b7d-4e58-9a10-c4d2e8f07b36.png',
  '6F1C2A9E-3B7D-4E58-9A10-C4D2E8F07B36.jpeg',
  '6f1c2a9e-3b7d-4e58-9a10-c4d2e8f07b36',
])('deletes %s from both directories', async entryName => {
  NativeFs.readdir.mockResolvedValue([entryName]);

  await deleteAbandonedImports();

  expect(NativeFs.unlink.mock.calls).toEqual([[`/caches/${entryName}`], [`/tmp/${entryName}`]]);
});

it('keeps the files of other libraries', async () => {
  NativeFs.readdir.mockResolvedValue(['com.crashlytics.data', 'http-cache', 'image_cache']);

  await deleteAbandonedImports();

  expect(NativeFs.unlink).not.toHaveBeenCalled();
});
