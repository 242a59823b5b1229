import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { deviceFileSharing } from './file-sharing';

export interface HtmlDocument {
  fileName: string;
  /** Must be self-contained: iOS loads no local file into a printed page. */
  html: string;
  /** In points, at 72 an inch. */
  pageSize: { width: number; height: number };
}

export interface PdfExport {
  /** Renders `document` to a PDF and opens the share sheet with it. */
  sharePdf(document: HtmlDocument): Promise<void>;
}

export const devicePdfExport: PdfExport = {
  async sharePdf({ fileName, html, pageSize }) {
    const { uri } = await printToFileAsync({ html, ...pageSize });
    // expo-print gives its file a random name, which the share sheet would show.
    const printedFile = new File(uri);
    const bytes = await printedFile.bytes();
    printedFile.delete();
    await deviceFileSharing.shareFile({ fileName, mimeType: 'application/pdf', bytes });
  },
};
