import type { FilePicker } from '@/services/file-picker';
import type { FakeTemporaryFiles } from './fake-temporary-files';

type FileContent = Uint8Array | string;

export class FakeFilePicker implements FilePicker {
  /** What the user chooses in the next picker. With none, the user cancels. */
  selectedFiles: FileContent[] = [];
  pendingPhotos: FileContent[] = [];

  constructor(private readonly files: FakeTemporaryFiles) {}

  async pickPhotos(): Promise<string[]> {
    return this.moveToCache(this.selectedFiles);
  }

  async pickPdf(): Promise<string | null> {
    return this.moveToCache(this.selectedFiles)[0] ?? null;
  }

  async getPendingPhotos(): Promise<string[]> {
    return this.moveToCache(this.pendingPhotos);
  }

  private moveToCache(contents: FileContent[]): string[] {
    return contents.splice(0).map((content) => this.files.createFile(content));
  }
}
