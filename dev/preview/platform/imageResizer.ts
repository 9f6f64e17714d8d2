import type { ImageResizer } from '../../../src/platform/capture';
import { createCanvasContext, saveCanvasAsJpeg } from './canvas';
import { readFile } from './opfs';

export const imageResizer: ImageResizer = {
  async resizeToJpeg(sourcePath, { maxDimension, quality }) {
    // createImageBitmap applies the EXIF orientation.
    const image = await createImageBitmap(await readFile(sourcePath));
    const scale = Math.min(1, maxDimension / Math.max(image.width, image.height));
    const width = Math.max(1, Math.round(image.width * scale));
    const height = Math.max(1, Math.round(image.height * scale));

    const context = createCanvasContext(width, height);
    context.imageSmoothingQuality = 'medium';
    context.drawImage(image, 0, 0, width, height);
    image.close();
    return saveCanvasAsJpeg(context.canvas, quality);
  },
};
