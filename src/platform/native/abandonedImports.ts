import { CachesDirectoryPath, TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { files } from './files';

/** The camera and the photo picker use a prefix on Android. All other output is named by a UUID. */
const IMPORT_NAME_PATTERN =
  /^(VisionCamera_|rn_image_picker_lib_temp_|[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}(\.\w+)?$)/i;

/**
 * Deletes the copies that the camera, the pickers and the resizer left when the app was killed
 * during an import. They are outside `files.temporaryDirectory`, so signing out would miss them.
 * Call it at launch, before any import starts.
 */
export async function deleteAbandonedImports(): Promise<void> {
  for (const directory of [CachesDirectoryPath, TemporaryDirectoryPath]) {
    const entryNames = await files.listDirectory(directory);
    for (const entryName of entryNames.filter(name => IMPORT_NAME_PATTERN.test(name))) {
      await files.deletePath(`${directory}/${entryName}`);
    }
  }
}
