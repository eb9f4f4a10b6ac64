import type { PrintServices } from '../../groups/printServices';
import { deviceQrScanner } from '../deviceQrScanner';

export function createDevicePrintServices(_storageName: string): PrintServices {
  return { qrScanner: deviceQrScanner };
}
