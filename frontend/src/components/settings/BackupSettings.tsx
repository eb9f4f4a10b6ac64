import { useNavigation } from '@react-navigation/native';

import { useBackup } from '../../hooks/useBackup';
import { useFormatters } from '../../hooks/useFormatters';
import { ProgressSheet } from '../ProgressSheet';
import { Row } from '../Row';
import { SettingsSection } from './SettingsSection';

export function BackupSettings() {
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { lastBackupAt, shareBackup, progress, cancelOperation } = useBackup();
  return (
    <>
      <SettingsSection title="Backup">
        <Row
          icon="archive-outline"
          tone={lastBackupAt === null ? 'warning' : 'primary'}
          title="Back up now"
          subtitle="One file with all builds and photos. It’s only safe once you save it off this phone."
          caption={lastBackupAt ? `Last made: ${formatDateTime(new Date(lastBackupAt))}` : 'No backup yet'}
          onPress={shareBackup}
        />
        <Row
          icon="arrow-undo-outline"
          title="Restore a backup"
          subtitle="Your newer work stays"
          onPress={() => navigation.navigate('Restore')}
        />
      </SettingsSection>
      {progress && <ProgressSheet title="Backing up" progress={progress} onCancel={cancelOperation} />}
    </>
  );
}
