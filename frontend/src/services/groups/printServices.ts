import type { QrScanner } from '../qrScanner';

export interface PrintServices {
  qrScanner: QrScanner;
}
