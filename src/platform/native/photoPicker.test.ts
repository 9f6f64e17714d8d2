import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { pickPhotos } from './photoPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

async function pickAsset(asset) {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///cache/a.jpg', ...asset }] });
  const [photo] = await pickPhotos();
  return photo;
}

it('asks for any number of photos with their original bytes', async () => {
  await pickAsset({});

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 0,
    assetRepresentationMode: 'current',
    quality: 1,
  });
});

it('decodes the path', async () => {
  const photo = await pickAsset({ uri: 'file:///cache/entr%C3%A9e%201.jpg' });

  expect(photo.path).toBe('/cache/entrée 1.jpg');
});

it('reports the file name only where it is the original one', async () => {
  const photo = await pickAsset({ fileName: 'IMG_1.jpg' });

  expect(photo.fileName).toBe(Platform.select({ ios: null, android: 'IMG_1.jpg' }));
});

it.each([
  ['image/png', 'image/png'],
  ['image/jpg', null],
  [undefined, null],
])('reports the type %s as %s', async (type, expected) => {
  const photo = await pickAsset({ type });

  expect(photo.mimeType).toBe(expected);
});

it('returns no photos when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await pickPhotos()).toEqual([]);
});

it('rejects when the library resolves with an error code', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

  await expect(pickPhotos()).rejects.toThrow('errorCode others');
});
