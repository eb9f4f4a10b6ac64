export const DEV_SYNC_PORT = 8788;
