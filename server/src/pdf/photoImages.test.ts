import { Readable } from 'node:stream';
import sharp from 'sharp';
import { buildPhoto, FIRM_ID } from '../../../test/helpers/rowBuilders';
import { createJpeg } from '../../../test/helpers/sampleFiles';
import { computeSha256 } from '../sha256';
import { loadPhotoImages } from './photoImages';

async function loadImage(content, storedFile = { stream: Readable.from([content]) }) {
  const photo = buildPhoto({ sha256: computeSha256(content) });
  const images = await loadPhotoImages({ openFile: async () => storedFile }, FIRM_ID, [photo]);
  return images.get(photo.id);
}

async function loadImages(contents) {
  const photos = contents.map(content => buildPhoto({ sha256: computeSha256(content) }));
  const streams = contents.map(content => Readable.from([content]));
  const storage = { openFile: async () => ({ stream: streams.shift() }) };
  const images = await loadPhotoImages(storage, FIRM_ID, photos);
  return photos.map(photo => images.get(photo.id));
}

describe('loadPhotoImages', () => {
  it('reduces a full-size photo', async () => {
    const image = await loadImage(await createJpeg({ width: 2560, height: 1920 }));

    expect(await sharp(image.jpeg).metadata()).toMatchObject({ width: 1024, height: 768 });
  });

  it('lowers the quality of a detailed photo so that 150 fit in 20 MB', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 20 };
    const create = { width: 1024, height: 768, channels: 3, background: 'grey', noise };
    const detailedJpeg = await sharp({ create }).jpeg({ quality: 95 }).toBuffer();
    const otherJpegs = Array(149).fill(await createJpeg());

    const [image] = await loadImages([detailedJpeg, ...otherJpegs]);

    expect(image.jpeg.length).toBeLessThan(20_000_000 / 150);
  });

  it('applies the EXIF orientation', async () => {
    const rotated = await sharp(await createJpeg({ width: 64, height: 48 }))
      .withMetadata({ orientation: 6 })
      .toBuffer();

    expect(await loadImage(rotated)).toMatchObject({ width: 48, height: 64 });
  });

  it('rejects if the stored file is missing', async () => {
    await expect(loadImage(await createJpeg(), null)).rejects.toThrow('has no file');
  });

  it('rejects if the stored file cannot be decoded', async () => {
    await expect(loadImage(Buffer.from('text'))).rejects.toThrow('unsupported image format');
  });
});
