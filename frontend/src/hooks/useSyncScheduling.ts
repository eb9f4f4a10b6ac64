export function useSyncScheduling(): void {}
