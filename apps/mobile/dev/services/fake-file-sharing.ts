import type { FileSharing, SharedFile } from '@/services/file-sharing';

export class FakeFileSharing implements FileSharing {
  readonly sharedFiles: SharedFile[] = [];

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  deleteTemporaryFiles(): void {
    this.sharedFiles.length = 0;
  }
}
