import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { pickDocument } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { pdf: 'application/pdf', images: 'image/*' },
}));

const SELECTION = { uri: 'content://files/1', name: 'État des lieux.PDF', type: 'application/pdf' };

beforeEach(() => {
  pick.mockResolvedValue([SELECTION]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///app%20cache/1/document.pdf' },
  ]);
});

it('offers PDFs and images', async () => {
  await pickDocument();

  expect(pick).toHaveBeenCalledWith({ type: ['application/pdf', 'image/*'] });
});

it('returns the path of a local copy with the original name and type', async () => {
  expect(await pickDocument()).toEqual({
    path: '/app cache/1/document.pdf',
    fileName: 'État des lieux.PDF',
    mimeType: 'application/pdf',
  });
});

it.each([
  ['État des lieux.PDF', 'document.pdf'],
  ['../scan.heic', 'document.heic'],
  ['Lettre de M. Dupont', 'document'],
  [null, 'document'],
])('copies a file named %s as %s', async (name, expected) => {
  pick.mockResolvedValue([{ ...SELECTION, name }]);

  await pickDocument();

  expect(keepLocalCopy.mock.lastCall[0].files).toEqual([
    { uri: SELECTION.uri, fileName: expected },
  ]);
});

it('returns null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickDocument()).toBeNull();
});

it('rejects when the library resolves with a failed copy', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

  await expect(pickDocument()).rejects.toThrow('could not copy');
});
