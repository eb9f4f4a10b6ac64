import { UserFacingError } from '../../domain/errors';
import { getTemporaryPath } from '../../domain/filePaths';
import { PAPER_FORMATS } from '../../domain/paper';
import { throwIfAborted, type ProgressContext } from '../../domain/progress';
import type { PrintDocument } from '../../services/printer';
import type { Services } from '../../services/services';
import { markup, type MarkupContent } from './markup';

export type PdfServices = Pick<Services, 'printer' | 'fileStore' | 'generateId'>;

export interface PdfContent extends Omit<PrintDocument, 'html'> {
  /** The title of the PDF and the name of its file. */
  title: string;
  styleSheet: string;
  body: MarkupContent;
}

const RENDER_TIMEOUT_MS = 180_000;

export function createPrintDocument({ title, styleSheet, body, paperSize, marginPt }: PdfContent): PrintDocument {
  const { widthPt, heightPt } = PAPER_FORMATS[paperSize];
  const { source } = markup`<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
  <title>${title}</title>
  <style>
    @page { size: ${widthPt}pt ${heightPt}pt; margin: ${marginPt}pt; }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    html { -webkit-text-size-adjust: none; }
    ${{ source: styleSheet }}
  </style>
</head>
<body>${body}</body>
</html>`;
  return { html: source, paperSize, marginPt };
}

/** The system's renderer cannot be interrupted, so an abort or a timeout only stops waiting for it. */
function waitForRenderer(rendering: Promise<string>, signal: AbortSignal): Promise<string> {
  let timer: ReturnType<typeof setTimeout>;
  const interruption = new Promise<never>((_resolve, reject) => {
    const timeoutError = new UserFacingError(
      `renderPdf did not settle within ${RENDER_TIMEOUT_MS} ms`,
      'The PDF took too long to make. Try again, or put less in it.',
    );
    timer = setTimeout(() => reject(timeoutError), RENDER_TIMEOUT_MS);
    signal.addEventListener('abort', () => reject(new Error('renderPdf was aborted by its signal')));
  });
  return Promise.race([rendering, interruption]).finally(() => clearTimeout(timer));
}

/** Renders `content` to a temporary file, and returns its path in the file store. */
export async function writePdfFile(
  { printer, fileStore, generateId }: PdfServices,
  content: PdfContent,
  { signal, reportProgress }: ProgressContext,
): Promise<string> {
  throwIfAborted(signal);
  reportProgress({ label: 'Laying out the pages', fraction: null });
  const uri = await waitForRenderer(printer.renderPdf(createPrintDocument(content)), signal);
  const path = getTemporaryPath(generateId(), content.title, 'pdf');
  await fileStore.importFile(uri, path);
  return path;
}
