export function usePhotoMaintenance(): void {}
