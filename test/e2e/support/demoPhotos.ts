import path from 'node:path';

/** Returns the path of a real JPEG in dev/demo/photos/, for `device.pickFiles`. */
export function getDemoPhotoPath(fileName: string): string {
  return path.resolve(__dirname, '../../../dev/demo/photos', fileName);
}
