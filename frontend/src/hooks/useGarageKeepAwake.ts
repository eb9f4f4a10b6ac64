import { useEffect } from 'react';

import { useIsGarageMode } from './useGarageMode';
import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';

/** Keeps the screen on while garage mode is on and the app is in the foreground. */
export function useGarageKeepAwake(): void {
  const { keepAwake } = useServices();
  const isGarageMode = useIsGarageMode();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isGarageMode || !isForeground) return undefined;
    keepAwake.activate();
    return () => keepAwake.deactivate();
  }, [keepAwake, isGarageMode, isForeground]);
}
