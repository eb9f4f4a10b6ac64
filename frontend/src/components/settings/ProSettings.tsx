import { useNavigation } from '@react-navigation/native';

import { useBillingActions } from '../../hooks/useBilling';
import { useTierDescription } from '../../hooks/useTierDescription';
import { Row } from '../Row';
import { SettingsSection } from './SettingsSection';

export function ProSettings() {
  const navigation = useNavigation();
  const tierDescription = useTierDescription();
  const { restorePurchases, pendingAction } = useBillingActions();
  return (
    <SettingsSection title="Your plan">
      <Row
        icon="ribbon"
        tone="solid"
        title="Fendertag Pro"
        subtitle={tierDescription}
        onPress={() => navigation.navigate('Pro', {})}
      />
      <Row
        icon="refresh-outline"
        title="Restore purchases"
        value={pendingAction ? 'Checking…' : undefined}
        trailing={null}
        onPress={restorePurchases}
      />
    </SettingsSection>
  );
}
