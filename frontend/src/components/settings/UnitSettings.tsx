import { useState } from 'react';

import { LENGTH_UNITS } from '../../domain/settings';
import { WEIGHT_UNITS } from '../../domain/weight';
import { useLayout } from '../../hooks/useLayout';
import { useUpdateSettings } from '../../hooks/useSettings';
import { useSetting } from '../../store/settingsStore';
import { Chip, ChipGroup } from '../Chip';
import { CurrencyPickerSheet } from '../CurrencyPickerSheet';
import { Row } from '../Row';
import { SettingsSection } from './SettingsSection';

interface UnitChipsProps<Unit> {
  units: readonly Unit[];
  selectedUnit: Unit;
  onSelect: (unit: Unit) => unknown;
}

function UnitChips<Unit extends string>({ units, selectedUnit, onSelect }: UnitChipsProps<Unit>) {
  return (
    <ChipGroup>
      {units.map((unit) => (
        <Chip key={unit} label={unit} isSelected={unit === selectedUnit} onPress={() => onSelect(unit)} />
      ))}
    </ChipGroup>
  );
}

export function UnitSettings() {
  const { isCompact } = useLayout();
  const updateSettings = useUpdateSettings();
  const lengthUnit = useSetting('lengthUnit');
  const weightUnit = useSetting('weightUnit');
  const currency = useSetting('currency');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SettingsSection title="Units">
        <Row
          icon={isCompact ? undefined : 'resize-outline'}
          title="Length"
          trailing={
            <UnitChips
              units={LENGTH_UNITS}
              selectedUnit={lengthUnit}
              onSelect={(unit) => updateSettings({ lengthUnit: unit })}
            />
          }
        />
        <Row
          icon={isCompact ? undefined : 'barbell-outline'}
          title="Weight"
          trailing={
            <UnitChips
              units={WEIGHT_UNITS}
              selectedUnit={weightUnit}
              onSelect={(unit) => updateSettings({ weightUnit: unit })}
            />
          }
        />
        <Row
          icon="cash-outline"
          title="Currency"
          subtitle="For new parts"
          value={currency}
          onPress={() => setIsPickerOpen(true)}
        />
      </SettingsSection>
      {isPickerOpen && (
        <CurrencyPickerSheet
          selectedCode={currency}
          onSelect={(code) => updateSettings({ currency: code })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
