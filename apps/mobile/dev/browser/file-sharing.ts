import type { FileSharing, SharedFile } from '@/services/file-sharing';

/** Downloads the file instead of opening a share sheet. */
export class FakeBrowserFileSharing implements FileSharing {
  private readonly objectUrls: string[] = [];

  async shareFile({ fileName, mimeType, bytes }: SharedFile): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    link.download = fileName;
    this.objectUrls.push(link.href);
    link.click();
  }

  deleteTemporaryFiles(): void {
    this.objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  }
}
