import type { Device } from './device';

/** Fills the storage when the resizer next decodes an image, after the camera has written its file. */
export async function fillStorageAfterCapture(device: Device): Promise<void> {
  await device.evaluate(() => {
    const { createImageBitmap } = window;
    window.createImageBitmap = (image: ImageBitmapSource) => {
      window.createImageBitmap = createImageBitmap;
      window.deviceControls.updateState({ isStorageFull: true });
      return createImageBitmap(image);
    };
  });
}
