import { encode } from 'html-entities';

interface PrintDocument {
  title: string;
  /** In points. Pass the same size to `PdfPrinter.printHtml`. */
  pageSize: { width: number; height: number };
  css: string;
  /** HTML. User text in it must have passed through `escapeHtml`. */
  body: string;
}

/** Makes `text` literal in element content and in a quoted attribute value. */
export function escapeHtml(text: string): string {
  return encode(text);
}

/**
 * Returns an HTML document for pages without margins, which can load nothing but inline styles and `data:` images.
 * The body has the page's width because WebKit scales printed content to fit, and only then is one `pt` one point.
 */
export function buildPrintDocument({ title, pageSize: { width, height }, css, body }: PrintDocument): string {
  return `<!DOCTYPE html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${escapeHtml(title)}</title>
<style>
@page { size: ${width}pt ${height}pt; margin: 0 }
* { box-sizing: border-box; margin: 0 }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none }
body { width: ${width}pt; color: #000; font-family: -apple-system, Roboto, 'Noto Sans', sans-serif }
${css}
</style></head><body>${body}</body></html>`;
}
