import { BEST_SPEED, subscribe, zip } from 'react-native-zip-archive';
import type { ZipArchiver } from '../storage';

export const zipArchiver: ZipArchiver = {
  async zipDirectory(sourceDirectory, zipPath, onProgress, signal) {
    const subscription = subscribe(({ progress }) => onProgress(progress));
    try {
      // Most of the bytes are JPEG and PDF, which a higher level would not make smaller.
      await zip(sourceDirectory, zipPath, { compressionLevel: BEST_SPEED, signal });
    } finally {
      subscription.remove();
    }
  },
};
