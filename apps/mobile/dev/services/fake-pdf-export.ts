import type { HtmlDocument, PdfExport } from '@/services/pdf-export';

export class FakePdfExport implements PdfExport {
  readonly sharedDocuments: HtmlDocument[] = [];

  async sharePdf(document: HtmlDocument): Promise<void> {
    this.sharedDocuments.push(document);
  }
}
