import { writeTemporaryFile } from './opfs';

/** Creates a white canvas, since a JPEG has no transparency. */
export function createCanvasContext(
  width: number,
  height: number,
): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) {
    throw new Error(`Cannot create a 2D canvas context of ${width}×${height} pixels`);
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  return context;
}

/** Returns the path of a temporary JPEG. `quality` is from 0 to 100. */
export async function saveCanvasAsJpeg(canvas: OffscreenCanvas, quality: number): Promise<string> {
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
  return writeTemporaryFile(jpeg, 'jpg');
}
