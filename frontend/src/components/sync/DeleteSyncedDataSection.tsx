import { useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { useServices } from '../../hooks/useServices';
import { useSyncCommand } from '../../hooks/useSync';
import { showMessage } from '../../store/messageStore';
import { ConfirmSheet } from '../ConfirmSheet';
import { Row } from '../Row';
import { SettingsSection } from '../settings/SettingsSection';

export function DeleteSyncedDataSection() {
  const { syncBaseUrl, cloudMirror } = useServices();
  const runCommand = useSyncCommand();
  const [step, setStep] = useState<'idle' | 'confirming' | 'deleting'>('idle');
  const remoteNames = [syncBaseUrl && 'the sync server', cloudMirror && 'iCloud'].filter(Boolean).join(' and ');

  async function deleteSyncedData() {
    setStep('deleting');
    const isDeleted = await runCommand(
      (engine) => engine.deleteSyncedData(),
      'Your synced data couldn’t be deleted. Check your connection and try again.',
    );
    setStep('idle');
    if (isDeleted) showMessage('Synced data deleted');
  }

  return (
    <>
      <SettingsSection title="Synced data">
        <Row
          icon="trash-outline"
          tone="error"
          title="Delete my synced data"
          subtitle="This device keeps everything"
          disabled={step === 'deleting'}
          trailing={step === 'deleting' ? <ActivityIndicator aria-label="Deleting" /> : null}
          onPress={() => setStep('confirming')}
        />
      </SettingsSection>
      {step === 'confirming' && (
        <ConfirmSheet
          title="Delete your synced data?"
          message={`Your builds and photos are erased from ${remoteNames}, and all your devices stop syncing. Each device keeps what it has already downloaded.`}
          confirmLabel="Delete synced data"
          isDestructive
          onConfirm={deleteSyncedData}
          onClose={() => setStep('idle')}
        />
      )}
    </>
  );
}
