import type { PrintServices } from '@fendertag/frontend/src/services/groups/printServices';

import { browserQrScanner } from '../browserQrScanner';

export function createBrowserPrintServices(_storageName: string): PrintServices {
  return { qrScanner: browserQrScanner };
}
