import { Platform } from 'react-native';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import type { PickedFile } from '../capture';
import { convertUriToPath } from './fileUri';

function convertAsset({ uri, fileName, type }: Asset): PickedFile {
  if (!uri) {
    throw new Error('The photo picker returned an asset without a uri');
  }
  return {
    path: convertUriToPath(uri),
    // On iOS, the library generates a random name and labels both JPEG and HEIC 'image/jpg'.
    fileName: Platform.OS === 'ios' ? null : (fileName ?? null),
    mimeType: type === 'image/jpg' ? null : (type ?? null),
  };
}

export async function pickPhotos(): Promise<PickedFile[]> {
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    // 0 is unlimited.
    selectionLimit: 0,
    // These keep the original bytes. Re-encoding would make a truncated file look complete.
    assetRepresentationMode: 'current',
    quality: 1,
  });
  if (errorCode) {
    throw new Error(`The photo picker failed with errorCode ${errorCode}`);
  }
  return assets.map(convertAsset);
}
