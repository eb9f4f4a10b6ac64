import { useState } from 'react';

import type { SyncStatus } from '../../domain/syncStatus';
import { summarizeCloudSync } from '../../domain/syncStatusText';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useSyncCommand } from '../../hooks/useSync';
import { ConfirmSheet } from '../ConfirmSheet';
import { Row } from '../Row';
import { SettingsSection } from '../settings/SettingsSection';
import { SyncSummaryRow } from './SyncSummaryRow';

export function CloudSection({ status }: { status: SyncStatus }) {
  const { syncBaseUrl } = useServices();
  const formatters = useFormatters();
  const runCommand = useSyncCommand();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SettingsSection title="iCloud">
        {/* Without a server, the status card shows this summary. */}
        {syncBaseUrl !== null && <SyncSummaryRow summary={summarizeCloudSync(status, formatters)} />}
        {status.loops.cloud.failure === 'cloudAccountChanged' ? (
          <Row icon="play-outline" title="Resume with this iCloud account" onPress={() => setIsConfirming(true)} />
        ) : (
          <Row icon="cloud-outline" title="No code needed" subtitle="Turn on Sync on your other iPhone or iPad." />
        )}
      </SettingsSection>
      {isConfirming && (
        <ConfirmSheet
          title="Resume with this iCloud account?"
          message="The builds on this device are copied to the account that is signed in now, and its builds are added here."
          confirmLabel="Resume"
          onConfirm={() => runCommand((engine) => engine.resumeCloud())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
