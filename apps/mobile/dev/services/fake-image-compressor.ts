import type { ImageCompressor } from '@/services/image-compressor';
import type { FakeTemporaryFiles } from './fake-temporary-files';

/** Copies the file unchanged. */
export class FakeImageCompressor implements ImageCompressor {
  constructor(private readonly files: FakeTemporaryFiles) {}

  async compressPhoto(uri: string): Promise<string> {
    return this.files.createFile(await this.files.readFile(uri));
  }
}
