import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import type { ImageResizer } from '../capture';
import { convertPathToUri } from './fileUri';

// The library applies the EXIF orientation itself, before this rotation.
const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

export const imageResizer: ImageResizer = {
  async resizeToJpeg(sourcePath, { maxDimension, quality }) {
    const { path } = await NativeImageResizer.createResizedImage(
      convertPathToUri(sourcePath),
      maxDimension,
      maxDimension,
      'JPEG',
      quality,
      ROTATION_DEGREES,
      DEFAULT_OUTPUT_DIRECTORY,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return path;
  },
};
