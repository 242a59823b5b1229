import { File, Paths } from 'expo-file-system';
import { deviceTemporaryFiles } from './temporary-files';

function createCacheFile(directoryName: string) {
  const file = new File(Paths.cache, directoryName, 'page.jpg');
  file.create({ intermediates: true, overwrite: true });
  file.write(Uint8Array.of(1, 2, 3));
  return file;
}

test('reads the bytes of a file', async () => {
  const { uri } = createCacheFile('Camera');

  expect([...(await deviceTemporaryFiles.readFile(uri))]).toEqual([1, 2, 3]);
});

test('a file can be deleted twice', () => {
  const file = createCacheFile('Camera');

  deviceTemporaryFiles.deleteFile(file.uri);
  deviceTemporaryFiles.deleteFile(file.uri);

  expect(file.exists).toBe(false);
});

test('the cleanup deletes only the files of the camera, the pickers and the compressor', () => {
  const names = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Other'];
  const files = names.map(createCacheFile);

  deviceTemporaryFiles.deleteAllFiles();

  expect(names.filter((_, index) => files[index]!.exists)).toEqual(['Other']);
});
