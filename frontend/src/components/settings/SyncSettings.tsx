import { useNavigation } from '@react-navigation/native';

import type { SyncStatus } from '../../domain/syncStatus';
import { useProGate } from '../../hooks/useProGate';
import { useServices } from '../../hooks/useServices';
import { useSyncCommand, useSyncSummary } from '../../hooks/useSync';
import { useSyncStatus } from '../../store/syncStore';
import { Row } from '../Row';
import { SwitchRow } from '../SwitchRow';
import { AddDeviceRow, JoinRow } from '../sync/PairingRows';
import { SyncSummaryRow } from '../sync/SyncSummaryRow';
import { SettingsSection } from './SettingsSection';

function StatusRow({ status }: { status: SyncStatus }) {
  const navigation = useNavigation();
  return <SyncSummaryRow summary={useSyncSummary(status)} onPress={() => navigation.navigate('Sync')} />;
}

export function SyncSettings() {
  const { syncBaseUrl, cloudMirror } = useServices();
  const status = useSyncStatus();
  const runCommand = useSyncCommand();
  const { isLocked, runIfUnlocked } = useProGate('sync');
  const hasRemote = syncBaseUrl !== null || cloudMirror !== null;
  const isConnected = status !== null && status.loops.records.failure !== 'disconnected';

  function toggleSync(isOn: boolean) {
    if (isOn) runIfUnlocked(() => runCommand((engine) => engine.enableSync()));
    else void runCommand((engine) => engine.disableSync());
  }

  return (
    <SettingsSection title="Your devices">
      {hasRemote && (
        <SwitchRow
          icon="sync-outline"
          title="Sync"
          subtitle="The same builds on every device"
          isOn={status !== null}
          isLocked={isLocked && !status}
          onChange={toggleSync}
        />
      )}
      {hasRemote && status && <StatusRow status={status} />}
      {syncBaseUrl !== null && isConnected && <AddDeviceRow />}
      {syncBaseUrl !== null && <JoinRow />}
      {syncBaseUrl === null && (
        <Row
          icon="cloud-offline-outline"
          tone="neutral"
          title={cloudMirror ? 'iCloud only' : 'Sync is unavailable'}
          subtitle="This build of the app has no sync server."
        />
      )}
    </SettingsSection>
  );
}
