import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

export interface ImageCompressor {
  /**
   * Writes the photo at `uri`, which may be HEIC, as an upright JPEG without metadata.
   * Returns the URI of that temporary file.
   */
  compressPhoto(uri: string): Promise<string>;
}

const MAX_LONG_EDGE_PX = 2400;
const JPEG_QUALITY = 0.8;

export const deviceImageCompressor: ImageCompressor = {
  async compressPhoto(uri) {
    const context = ImageManipulator.manipulate(uri);
    let original: ImageRef | undefined;
    let resized: ImageRef | undefined;
    try {
      // Only the rendered image has its size after the EXIF orientation was applied.
      original = await context.renderAsync();
      const { width, height } = original;
      if (Math.max(width, height) > MAX_LONG_EDGE_PX) {
        context.resize(width > height ? { width: MAX_LONG_EDGE_PX } : { height: MAX_LONG_EDGE_PX });
        resized = await context.renderAsync();
      }
      const image = resized ?? original;
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
      // A decoded photo takes about 50 MB, too much to leave to the garbage collector.
      resized?.release();
      original?.release();
      context.release();
    }
  },
};
