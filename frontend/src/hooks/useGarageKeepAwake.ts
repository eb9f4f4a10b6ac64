export function useGarageKeepAwake(): void {}
