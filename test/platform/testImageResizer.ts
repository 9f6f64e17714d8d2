import sharp from 'sharp';
import type { ImageResizer } from '../../src/platform/capture';
import type { TestFileSystem } from './testFileSystem';

export function createTestImageResizer(files: TestFileSystem): ImageResizer {
  return {
    async resizeToJpeg(sourcePath, { maxDimension, quality }) {
      const content = await sharp(sourcePath)
        .autoOrient()
        .resize(maxDimension, maxDimension, { fit: 'inside', withoutEnlargement: true })
        .jpeg({ quality })
        .toBuffer();
      return files.writeTemporaryFile(content, '.jpg');
    },
  };
}
