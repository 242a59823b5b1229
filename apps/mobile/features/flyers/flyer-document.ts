import type { HtmlDocument } from '@/services/pdf-export';

export const A5_PAGE_SIZE = { width: 420, height: 595 };

// The size is relative to the page, because iOS and Android print absolute units at different
// scales. The box omits 2 mm of the blank bottom margin, so rounding cannot add a second page.
const STYLESHEET = `
  @page { margin: 0 }
  body { margin: 0 }
  svg { display: block; width: 100%; height: auto; aspect-ratio: 148 / 208 }
`;

/** Wraps the server's SVG in a page that prints as one sheet of A5. */
export function buildFlyerDocument(svg: string): HtmlDocument {
  return {
    fileName: 'Salbei-Flyer.pdf',
    html: `<!doctype html><title>Salbei</title><style>${STYLESHEET}</style>${svg}`,
    pageSize: A5_PAGE_SIZE,
  };
}
