import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deviceFileSharing } from './file-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const sharedFile = {
  fileName: 'export.zip',
  mimeType: 'application/zip',
  bytes: Uint8Array.of(80, 75),
};

function getTemporaryFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

function openShareSheet() {
  jest.mocked(shareAsync).mockReturnValue(new Promise(() => undefined));
  void deviceFileSharing.shareFile(sharedFile);
}

test('the share sheet receives a file with the given name and bytes', async () => {
  openShareSheet();

  expect(getTemporaryFile().name).toBe('export.zip');
  expect(await getTemporaryFile().bytes()).toEqual(sharedFile.bytes);
});

test('the temporary file is deleted after the share sheet has closed', async () => {
  jest.mocked(shareAsync).mockResolvedValue();

  await deviceFileSharing.shareFile(sharedFile);
  jest.runAllTimers();

  expect(getTemporaryFile().exists).toBe(false);
});

test('the temporary file is deleted when sharing fails', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('no activity'));

  await expect(deviceFileSharing.shareFile(sharedFile)).rejects.toThrow('no activity');
  jest.runAllTimers();

  expect(getTemporaryFile().exists).toBe(false);
});

test('deleteTemporaryFiles removes the file of an interrupted share', () => {
  openShareSheet();

  deviceFileSharing.deleteTemporaryFiles();

  expect(getTemporaryFile().exists).toBe(false);
});
