import { useNavigation } from '@react-navigation/native';

import type { ProFeature } from '../domain/tierLimits';
import { useIsPro } from '../store/entitlementStore';

interface ProGate {
  isLocked: boolean;
  /** Calls `action` on Pro, and opens the Pro screen on the free tier. */
  runIfUnlocked: (action: () => unknown) => void;
}

export function useProGate(feature: ProFeature): ProGate {
  const navigation = useNavigation();
  const isLocked = !useIsPro();

  function runIfUnlocked(action: () => unknown) {
    if (isLocked) navigation.navigate('Pro', { reason: feature });
    else action();
  }

  return { isLocked, runIfUnlocked };
}
