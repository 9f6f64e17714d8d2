import * as NativeFs from '@dr.pogodin/react-native-fs';
import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
  appendFile: jest.fn(),
  copyFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  hash: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(),
  readdir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  NativeFs.exists.mockResolvedValue(true);
});

describe.each([
  ['createDirectory', ['/documents/data/uploads']],
  ['writeText', ['/documents/data/settings.json', '{}']],
  ['appendText', ['/documents/data/settings.json', '{}']],
  ['copyFile', ['/caches/a.jpg', '/documents/data/a.jpg']],
  ['moveFile', ['/caches/a.jpg', '/documents/data/a.jpg']],
])('%s', (methodName, parameters) => {
  it('excludes the data directory from the cloud backup', async () => {
    await files[methodName](...parameters);

    expect(NativeFs.mkdir).toHaveBeenCalledWith('/documents/data', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });
});

describe.each(['copyFile', 'moveFile'])('%s onto an existing file', methodName => {
  it('deletes the destination first', async () => {
    await files[methodName]('/a.jpg', '/b.jpg');

    expect(NativeFs.unlink).toHaveBeenCalledWith('/b.jpg');
    expect(NativeFs.unlink.mock.invocationCallOrder[0]).toBeLessThan(
      NativeFs[methodName].mock.invocationCallOrder[0],
    );
  });

  it('keeps the destination when the source is missing', async () => {
    NativeFs.exists.mockImplementation(async path => path === '/b.jpg');

    await expect(files[methodName]('/a.jpg', '/b.jpg')).rejects.toThrow('sourcePath');
    expect(NativeFs.unlink).not.toHaveBeenCalled();
  });
});

describe('deletePath', () => {
  it('ignores a missing path', async () => {
    NativeFs.unlink.mockRejectedValue(new Error('ENOENT'));
    NativeFs.exists.mockResolvedValue(false);

    await expect(files.deletePath('/a.jpg')).resolves.toBeUndefined();
  });

  it('rejects when the file is still there', async () => {
    NativeFs.unlink.mockRejectedValue(new Error('EACCES'));

    await expect(files.deletePath('/a.jpg')).rejects.toThrow('EACCES');
  });
});

describe('readBytes', () => {
  beforeEach(() => {
    NativeFs.stat.mockResolvedValue({ size: 10 });
    NativeFs.read.mockResolvedValue('\xff\xd9');
  });

  it('preserves bytes above 127', async () => {
    expect(await files.readBytes('/a.jpg', 8, 2)).toEqual(Uint8Array.of(0xff, 0xd9));
  });

  it('stops at the end of the file', async () => {
    await files.readBytes('/a.jpg', 8, 64);

    expect(NativeFs.read).toHaveBeenCalledWith('/a.jpg', 2, 8, 'ascii');
  });

  it.each([
    { offset: 0, length: 0 },
    { offset: 10, length: 4 },
  ])('returns no bytes for offset $offset and length $length', async ({ offset, length }) => {
    expect(await files.readBytes('/a.jpg', offset, length)).toHaveLength(0);
  });
});

it('lists a missing directory as empty', async () => {
  NativeFs.exists.mockResolvedValue(false);

  expect(await files.listDirectory('/missing')).toEqual([]);
});

it('hashes a file natively with SHA-256', async () => {
  await files.hashFile('/a.jpg');

  expect(NativeFs.hash).toHaveBeenCalledWith('/a.jpg', 'sha256');
});

it('reports the free space of internal storage', async () => {
  NativeFs.getFSInfo.mockResolvedValue({ freeSpace: 100, freeSpaceEx: 900 });

  expect(await files.getFreeBytes()).toBe(100);
});
