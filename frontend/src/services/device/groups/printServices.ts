import type { PrintServices } from '../../groups/printServices';
import { DevicePdfViewer } from '../DevicePdfViewer';
import { devicePrinter } from '../devicePrinter';
import { deviceQrScanner } from '../deviceQrScanner';

export function createDevicePrintServices(_storageName: string): PrintServices {
  return { printer: devicePrinter, PdfViewer: DevicePdfViewer, qrScanner: deviceQrScanner };
}
