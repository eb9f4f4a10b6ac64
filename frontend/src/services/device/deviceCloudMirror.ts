import type { CloudMirror } from '../cloudMirror';

/** Android has no iCloud. */
export const deviceCloudMirror: CloudMirror | null = null;
