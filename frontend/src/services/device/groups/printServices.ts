import type { PrintServices } from '../../groups/printServices';
import { devicePrinter } from '../devicePrinter';
import { deviceQrScanner } from '../deviceQrScanner';

export function createDevicePrintServices(_storageName: string): PrintServices {
  return { printer: devicePrinter, qrScanner: deviceQrScanner };
}
