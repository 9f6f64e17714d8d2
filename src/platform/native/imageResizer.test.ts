import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { imageResizer } from './imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({ path: '/cache/b.jpg', uri: 'file:///cache/b.jpg' })),
}));

const OPTIONS = { maxDimension: 2560, quality: 80 };

it('scales down to a JPEG without metadata or extra rotation', async () => {
  await imageResizer.resizeToJpeg('/cache/a 1.heic', OPTIONS);

  expect(NativeImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///cache/a%201.heic',
    2560,
    2560,
    'JPEG',
    80,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

it('returns a path, not a URI', async () => {
  expect(await imageResizer.resizeToJpeg('/cache/a.jpg', OPTIONS)).toBe('/cache/b.jpg');
});
