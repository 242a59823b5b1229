import type { TemporaryFiles } from '@/services/temporary-files';

/** In a browser, Expo's pickers and image manipulator return object URLs instead of files. */
export const fakeBrowserTemporaryFiles: TemporaryFiles = {
  getSizeBytes: async (uri) => (await (await fetch(uri)).blob()).size,
  readFile: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  deleteFile: (uri) => URL.revokeObjectURL(uri),
  // No object URL outlives its page.
  deleteAllFiles: () => undefined,
};
