import { HIDDEN_MONEY_TEXT } from '../../domain/money';
import { useGarageModeSwitch } from '../../hooks/useGarageMode';
import { useUpdateSettings } from '../../hooks/useSettings';
import { useSetting } from '../../store/settingsStore';
import { SwitchRow } from '../SwitchRow';
import { SettingsSection } from './SettingsSection';

export function DisplaySettings() {
  const updateSettings = useUpdateSettings();
  const isMoneyHidden = useSetting('hideMoney');
  const { toggleGarageMode, ...garageSwitchState } = useGarageModeSwitch();
  return (
    <SettingsSection title="Display">
      <SwitchRow
        icon="hand-left-outline"
        title="Garage mode"
        subtitle="Big buttons, high contrast, and the screen stays on"
        {...garageSwitchState}
        onChange={toggleGarageMode}
      />
      <SwitchRow
        icon="eye-off-outline"
        title="Hide money"
        subtitle={`Every price and total reads ${HIDDEN_MONEY_TEXT}`}
        isOn={isMoneyHidden}
        onChange={(hideMoney) => updateSettings({ hideMoney })}
      />
    </SettingsSection>
  );
}
