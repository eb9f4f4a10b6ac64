export function useSystemIntegration(): void {}
