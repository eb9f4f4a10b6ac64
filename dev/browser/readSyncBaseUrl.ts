import { getDevSyncUrl } from '../server/address';
import { previewParams } from './previewUrl';

/** `syncPort=8787` selects another server on the preview's host, and `syncPort=none` a build without one. */
export function readSyncBaseUrl(): string | null {
  const port = previewParams.get('syncPort');
  if (port === 'none') return null;
  return getDevSyncUrl(window.location.host, port === null ? undefined : Number(port));
}
