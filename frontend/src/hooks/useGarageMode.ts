import { useIsPro } from '../store/entitlementStore';
import { useSetting } from '../store/settingsStore';
import { useProGate } from './useProGate';
import { useUpdateSettings } from './useSettings';

/** True while garage mode is switched on and Pro is active. */
export function useIsGarageMode(): boolean {
  const isPro = useIsPro();
  return useSetting('garageMode') && isPro;
}

export function useGarageModeSwitch() {
  const updateSettings = useUpdateSettings();
  const isOn = useIsGarageMode();
  const { isLocked, runIfUnlocked } = useProGate('garageMode');
  return { isOn, isLocked, toggleGarageMode: () => runIfUnlocked(() => updateSettings({ garageMode: !isOn })) };
}
