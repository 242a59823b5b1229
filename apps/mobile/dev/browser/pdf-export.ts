import type { PdfExport } from '@/services/pdf-export';

/** Opens the browser's print dialog, which can save a PDF. */
export const fakeBrowserPdfExport: PdfExport = {
  async sharePdf({ html, pageSize }) {
    const frame = document.createElement('iframe');
    frame.hidden = true;
    frame.srcdoc = `${html}<style>@page { size: ${pageSize.width}pt ${pageSize.height}pt }</style>`;
    frame.onload = (): void => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    };
    document.body.append(frame);
  },
};
