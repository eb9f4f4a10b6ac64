import type { ComponentType } from 'react';

import type { PdfViewerProps } from '../pdfViewer';
import type { Printer } from '../printer';
import type { QrScanner } from '../qrScanner';

export interface PrintServices {
  printer: Printer;
  PdfViewer: ComponentType<PdfViewerProps>;
  qrScanner: QrScanner;
}
