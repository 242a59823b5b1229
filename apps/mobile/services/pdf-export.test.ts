import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { deviceFileSharing } from './file-sharing';
import { devicePdfExport } from './pdf-export';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('./file-sharing');

const bytes = Uint8Array.of(0x25, 0x50, 0x44, 0x46);

/** Returns the file that expo-print created. */
async function sharePdf() {
  const printedFile = new File(Paths.cache, 'random-name.pdf');
  printedFile.create();
  printedFile.write(bytes);
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });
  await devicePdfExport.sharePdf({
    fileName: 'Flyer.pdf',
    html: '<p>',
    pageSize: { width: 420, height: 595 },
  });
  return printedFile;
}

test('prints at the page size of the document', async () => {
  await sharePdf();

  expect(printToFileAsync).toHaveBeenLastCalledWith({ html: '<p>', width: 420, height: 595 });
});

test('shares the printed bytes under the file name of the document', async () => {
  await sharePdf();

  const expectedFile = { fileName: 'Flyer.pdf', mimeType: 'application/pdf', bytes };
  expect(deviceFileSharing.shareFile).toHaveBeenLastCalledWith(expectedFile);
});

test('deletes the file that expo-print created', async () => {
  expect((await sharePdf()).exists).toBe(false);
});
