import { useNavigation } from '@react-navigation/native';

import { Row } from '../../components/Row';
import { BrandScreen, ScrollContent } from '../../components/Screen';
import { BackupSettings } from '../../components/settings/BackupSettings';
import { DisplaySettings } from '../../components/settings/DisplaySettings';
import { ProSettings } from '../../components/settings/ProSettings';
import { SettingsSection } from '../../components/settings/SettingsSection';
import { SyncSettings } from '../../components/settings/SyncSettings';
import { UnitSettings } from '../../components/settings/UnitSettings';

export function SettingsScreen() {
  const navigation = useNavigation();
  return (
    <BrandScreen overline="Fendertag" title="Settings">
      <ScrollContent>
        <ProSettings />
        <DisplaySettings />
        <UnitSettings />
        <SyncSettings />
        <BackupSettings />
        <SettingsSection title="Your data">
          <Row
            icon="trash-outline"
            title="Trash"
            subtitle="Restore what you deleted"
            onPress={() => navigation.navigate('Trash')}
          />
          <Row
            icon="shield-checkmark-outline"
            tone="success"
            title="No tracking"
            subtitle="Fendertag has no accounts, analytics or ad networks."
          />
        </SettingsSection>
      </ScrollContent>
    </BrandScreen>
  );
}
