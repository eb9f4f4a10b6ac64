import { createCanvas, Path2D } from '@napi-rs/canvas';

export async function readPdfPages(pdf: Buffer) {
  // pdf.js draws glyphs with the global Path2D, which must come from the same library as the canvas.
  Object.assign(globalThis, { Path2D });
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdfDocument = await getDocument({ data: new Uint8Array(pdf) }).promise;
  return Promise.all(Array.from({ length: pdfDocument.numPages }, (_page, index) => pdfDocument.getPage(index + 1)));
}

type PdfPage = Awaited<ReturnType<typeof readPdfPages>>[number];

export async function readTextItems(pdfPage: PdfPage) {
  return (await pdfPage.getTextContent()).items
    .filter((item) => 'str' in item)
    .filter((item) => item.str.trim() !== '');
}

export async function readPageTexts(pdf: Buffer): Promise<string[]> {
  const itemsByPage = await Promise.all((await readPdfPages(pdf)).map(readTextItems));
  return itemsByPage.map((items) => items.map((item) => item.str).join(' '));
}

/** Returns a 2D canvas context that holds the page. */
export async function rasterizePage(pdfPage: PdfPage, pixelsPerMm: number) {
  const viewport = pdfPage.getViewport({ scale: (pixelsPerMm * 25.4) / 72 });
  const context = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height)).getContext('2d');
  await pdfPage.render({ canvasContext: context, viewport }).promise;
  return context;
}
