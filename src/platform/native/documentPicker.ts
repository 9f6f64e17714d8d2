import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type { PickedFile } from '../capture';
import { convertUriToPath } from './fileUri';

const EXTENSION_PATTERN = /\.[a-z0-9]{1,5}$/;

/** The picked URI belongs to another app. The library copies it into a new, unique directory. */
async function copyToCache({ uri, name }: DocumentPickerResponse): Promise<string> {
  const extension = name?.toLowerCase().match(EXTENSION_PATTERN)?.[0] ?? '';
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: `document${extension}` }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // `copy.copyError` is omitted because it can quote the user's file name.
    throw new Error('keepLocalCopy could not copy the picked document');
  }
  return convertUriToPath(copy.localUri);
}

export async function pickDocument(): Promise<PickedFile | null> {
  try {
    const [selection] = await pick({ type: [types.pdf, types.images] });
    const path = await copyToCache(selection);
    return { path, fileName: selection.name, mimeType: selection.type };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
