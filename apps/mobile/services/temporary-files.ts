import { Directory, File, Paths } from 'expo-file-system';

/** The unencrypted files that the camera, the pickers and the compressor write to the cache. */
export interface TemporaryFiles {
  getSizeBytes(uri: string): Promise<number>;
  readFile(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Does nothing if the file is missing. */
  deleteFile(uri: string): void;
  /** Removes the files of a process that ended before it could delete them. */
  deleteAllFiles(): void;
}

// The Expo modules use these names on both platforms.
const CACHE_DIRECTORY_NAMES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const deviceTemporaryFiles: TemporaryFiles = {
  getSizeBytes: async (uri) => new File(uri).size,
  readFile: (uri) => new File(uri).bytes(),
  deleteFile: (uri) => deleteEntry(new File(uri)),
  deleteAllFiles: () =>
    CACHE_DIRECTORY_NAMES.forEach((name) => deleteEntry(new Directory(Paths.cache, name))),
};
