import { BottomBar } from '../../components/BottomBar';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { Screen, ScrollContent } from '../../components/Screen';
import { SettingsSection } from '../../components/settings/SettingsSection';
import { VerticalStack } from '../../components/Stack';
import { CloudSection } from '../../components/sync/CloudSection';
import { DeleteSyncedDataSection } from '../../components/sync/DeleteSyncedDataSection';
import { AddDeviceRow, JoinRow } from '../../components/sync/PairingRows';
import { ReconnectSection } from '../../components/sync/ReconnectSection';
import { SyncStatusCard } from '../../components/sync/SyncStatusCard';
import { useFormatters } from '../../hooks/useFormatters';
import { useProGate } from '../../hooks/useProGate';
import { useServices } from '../../hooks/useServices';
import { useSyncCommand } from '../../hooks/useSync';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useSyncStatus } from '../../store/syncStore';

export function SyncScreen({ navigation }: ScreenProps<'Sync'>) {
  const { syncBaseUrl, cloudMirror } = useServices();
  const { formatCount } = useFormatters();
  const { isLocked, runIfUnlocked } = useProGate('sync');
  const status = useSyncStatus();
  const runCommand = useSyncCommand();

  if (!status) {
    return (
      <Screen title="Sync">
        <EmptyState
          icon="cloud-offline-outline"
          title="Sync is off"
          message="Your builds stay on this device."
          action={{ label: 'Back to Settings', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const isDisconnected = status.loops.records.failure === 'disconnected';
  return (
    <Screen title="Sync">
      <ScrollContent>
        <VerticalStack>
          <SyncStatusCard status={status} />
          {status.rejectedRecordCount > 0 && (
            <RowGroup>
              <Row
                icon="warning-outline"
                tone="warning"
                title={`${formatCount(status.rejectedRecordCount, 'record')} couldn’t sync`}
                onPress={() => navigation.navigate('RejectedRecords')}
              />
            </RowGroup>
          )}
        </VerticalStack>
        {isDisconnected && <ReconnectSection />}
        {syncBaseUrl !== null && !isDisconnected && (
          <SettingsSection title="Devices">
            <AddDeviceRow />
            <JoinRow />
          </SettingsSection>
        )}
        {cloudMirror && !isLocked && <CloudSection status={status} />}
        <DeleteSyncedDataSection />
      </ScrollContent>
      <BottomBar
        primaryAction={{
          label: 'Sync now',
          icon: isLocked ? 'lock-closed' : 'sync-outline',
          isBusy: status.loops[syncBaseUrl ? 'records' : 'cloud'].isRunning,
          onPress: () => runIfUnlocked(() => runCommand((engine) => engine.restartSync())),
        }}
      />
    </Screen>
  );
}
