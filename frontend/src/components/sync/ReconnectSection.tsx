import { useState } from 'react';

import { useSyncCommand } from '../../hooks/useSync';
import { ConfirmSheet } from '../ConfirmSheet';
import { Row } from '../Row';
import { SettingsSection } from '../settings/SettingsSection';
import { JoinRow } from './PairingRows';

export function ReconnectSection() {
  const runCommand = useSyncCommand();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SettingsSection title="Reconnect">
        <JoinRow />
        <Row
          icon="refresh-outline"
          title="Start with a new code"
          subtitle="Upload what is on this device"
          onPress={() => setIsConfirming(true)}
        />
      </SettingsSection>
      {isConfirming && (
        <ConfirmSheet
          title="Start with a new code?"
          message="Everything on this device is uploaded again. Your other devices need the new code to sync with it."
          confirmLabel="Start syncing"
          onConfirm={() => runCommand((engine) => engine.createSpace())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
