import type { TemporaryFiles } from '@/services/temporary-files';

export class FakeTemporaryFiles implements TemporaryFiles {
  private readonly files = new Map<string, Uint8Array<ArrayBuffer>>();
  private createdCount = 0;

  /** Returns the URI of the new file. */
  createFile(content: Uint8Array | string): string {
    this.createdCount += 1;
    const uri = `file:///cache/${this.createdCount}`;
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.files.set(uri, Uint8Array.from(bytes));
    return uri;
  }

  listUris(): string[] {
    return [...this.files.keys()];
  }

  async getSizeBytes(uri: string): Promise<number> {
    return (await this.readFile(uri)).length;
  }

  async readFile(uri: string): Promise<Uint8Array<ArrayBuffer>> {
    const bytes = this.files.get(uri);
    if (!bytes) {
      throw new Error(`${uri} does not exist`);
    }
    return bytes;
  }

  deleteFile(uri: string): void {
    this.files.delete(uri);
  }

  deleteAllFiles(): void {
    this.files.clear();
  }
}
