import { viewDocument } from '@react-native-documents/viewer';
import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';
import { sharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  isErrorWithCode: error => 'code' in error,
  viewDocument: jest.fn(),
}));

const FILE = { path: '/cache/Bail signé.pdf', mimeType: 'application/pdf', title: 'Bail' };
const FILE_URI = 'file:///cache/Bail%20sign%C3%A9.pdf';

it('shares a file by URI, allowing dismissal', async () => {
  await sharing.shareFile(FILE);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: FILE_URI,
    type: 'application/pdf',
    failOnCancel: false,
  });
});

it('shares text, allowing dismissal', async () => {
  await sharing.shareText('K7PM4XQ2');

  expect(Share.open).toHaveBeenLastCalledWith({ message: 'K7PM4XQ2', failOnCancel: false });
});

describe('openFile', () => {
  it('opens the viewer with a URI', async () => {
    expect(await sharing.openFile(FILE)).toBe(true);
    expect(viewDocument).toHaveBeenCalledWith({
      uri: FILE_URI,
      mimeType: 'application/pdf',
      headerTitle: 'Bail',
    });
  });

  it('returns false when no app can display the type', async () => {
    viewDocument.mockRejectedValueOnce({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

    expect(await sharing.openFile(FILE)).toBe(false);
  });

  it('rejects on any other failure', async () => {
    viewDocument.mockRejectedValueOnce({ code: 'NULL_PRESENTER' });

    await expect(sharing.openFile(FILE)).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});

describe('openDirections', () => {
  it("passes the encoded address to the platform's maps app", async () => {
    Linking.canOpenURL.mockResolvedValue(true);

    await sharing.openDirections('Bât. A&B #2');

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'maps://?daddr=B%C3%A2t.%20A%26B%20%232',
        android: 'geo:0,0?q=B%C3%A2t.%20A%26B%20%232',
      }),
    );
  });

  it('returns false without a maps app', async () => {
    Linking.canOpenURL.mockResolvedValue(false);

    expect(await sharing.openDirections('12 rue Haute')).toBe(false);
  });
});
