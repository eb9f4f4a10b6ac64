export const DEV_SYNC_PORT = 8788;

/** Returns the URL of the sync server on the machine that runs Metro at `metroHost`, such as "192.168.1.5:8081". */
export function getDevSyncUrl(metroHost = 'localhost', port = DEV_SYNC_PORT): string {
  return `http://${metroHost.replace(/:\d+$/, '')}:${port}`;
}
