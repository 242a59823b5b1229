import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FileSharing {
  /** Opens the share sheet with a temporary copy of `file`. Resolves when the sheet closes. */
  shareFile(file: SharedFile): Promise<void>;
  /** Removes the temporary copies of a process that ended before it could delete them. */
  deleteTemporaryFiles(): void;
}

// On Android the receiving app may start to read the file after the share sheet has closed.
const ANDROID_DELETION_DELAY_MS = 60_000;

function getSharingDirectory(): Directory {
  return new Directory(Paths.cache, 'sharing');
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) {
    directory.delete();
  }
}

export const deviceFileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, bytes }) {
    const directory = new Directory(getSharingDirectory(), randomUUID());
    try {
      directory.create({ intermediates: true });
      const file = new File(directory, fileName);
      file.create();
      file.write(bytes);
      await shareAsync(file.uri, { mimeType });
    } finally {
      if (Platform.OS === 'android') {
        setTimeout(() => deleteDirectory(directory), ANDROID_DELETION_DELAY_MS);
      } else {
        deleteDirectory(directory);
      }
    }
  },

  deleteTemporaryFiles: () => deleteDirectory(getSharingDirectory()),
};
