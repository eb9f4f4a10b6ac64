import type { Printer } from '../printer';
import type { QrScanner } from '../qrScanner';

export interface PrintServices {
  printer: Printer;
  qrScanner: QrScanner;
}
