import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

/** The system's pickers, which need no permission. Each URI names a temporary copy. */
export interface FilePicker {
  /** Returns no URIs after a cancellation. Some Android galleries ignore `maxCount`. */
  pickPhotos(maxCount: number): Promise<string[]>;
  /** Returns null after a cancellation. */
  pickPdf(): Promise<string | null>;
  /** Returns, once, the photos of a picker behind which Android destroyed the app's activity. */
  getPendingPhotos(): Promise<string[]>;
}

function getPhotoUris(result: ImagePickerResult): string[] {
  return result.assets?.map((asset) => asset.uri) ?? [];
}

export const deviceFilePicker: FilePicker = {
  async pickPhotos(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return getPhotoUris(result);
  },

  async pickPdf() {
    // The iOS picker makes its own copy, which a second one in the cache would leave undeleted.
    const copyToCacheDirectory = Platform.OS !== 'ios';
    const result = await getDocumentAsync({ type: 'application/pdf', copyToCacheDirectory });
    return result.assets?.[0]?.uri ?? null;
  },

  async getPendingPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? getPhotoUris(result) : [];
  },
};
