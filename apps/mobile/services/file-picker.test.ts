import { getDocumentAsync } from 'expo-document-picker';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { deviceFilePicker } from './file-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const cancellation = { canceled: true, assets: null } as const;
const selection = {
  canceled: false as const,
  assets: ['a.heic', 'b.jpg'].map((uri) => ({ uri, width: 3024, height: 4032 })),
};

test('returns the picked photos in order', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(selection);

  expect(await deviceFilePicker.pickPhotos(3)).toEqual(['a.heic', 'b.jpg']);
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ selectionLimit: 3, orderedSelection: true }),
  );
});

test('a cancelled gallery gives no photos', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(cancellation);

  expect(await deviceFilePicker.pickPhotos(5)).toEqual([]);
});

test('a cancelled document picker gives no PDF', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue(cancellation);

  expect(await deviceFilePicker.pickPdf()).toBeNull();
});

test('copies the PDF only on Android, whose picker returns the original', async () => {
  const assets = [{ uri: 'copy.pdf', name: 'invoice.pdf', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  expect(await deviceFilePicker.pickPdf()).toBe('copy.pdf');
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: 'application/pdf',
    copyToCacheDirectory: Platform.OS === 'android',
  });
});

test.each([
  ['a selection', selection, ['a.heic', 'b.jpg']],
  ['an error', { code: 'ERR_READ', message: 'Cannot read the file' }, []],
  ['absent', null, []],
])('reads a pending result that is %s', async (_, result, expectedUris) => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(result);

  expect(await deviceFilePicker.getPendingPhotos()).toEqual(expectedUris);
});
