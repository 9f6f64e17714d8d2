import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';
import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';
import type { Sharing } from '../system';
import { convertPathToUri } from './fileUri';

/** Each scheme is also declared as a query in Info.plist or AndroidManifest.xml. */
const DIRECTIONS_URL_PREFIX = Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q=';

export const sharing: Sharing = {
  async shareFile({ path, mimeType }) {
    await Share.open({ url: convertPathToUri(path), type: mimeType, failOnCancel: false });
  },

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async openFile({ path, mimeType, title }) {
    try {
      await viewDocument({ uri: convertPathToUri(path), mimeType, headerTitle: title });
      return true;
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
        return false;
      }
      throw error;
    }
  },

  async openDirections(address) {
    const url = DIRECTIONS_URL_PREFIX + encodeURIComponent(address);
    if (!(await Linking.canOpenURL(url))) {
      return false;
    }
    await Linking.openURL(url);
    return true;
  },
};
