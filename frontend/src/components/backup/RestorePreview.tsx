import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Formatters } from '../../domain/formatters';
import { RECORD_TYPES, type RecordType } from '../../domain/records';
import { RECORD_LABELS } from '../../domain/recordText';
import { joinDetails } from '../../domain/text';
import { useRestore } from '../../hooks/useBackup';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import type { RecordCounts } from '../../importExport/backup/backupSummary';
import type { OpenedBackup } from '../../importExport/backup/openBackup';
import { showMessage } from '../../store/messageStore';
import { BottomBar } from '../BottomBar';
import { ChosenFileCard } from '../ChosenFileCard';
import { ProgressSheet } from '../ProgressSheet';
import { RECORD_ICONS } from '../recordIcons';
import { Row } from '../Row';
import { Screen, ScrollContent } from '../Screen';
import { SettingsSection } from '../settings/SettingsSection';
import { SwitchRow } from '../SwitchRow';

const MAIN_TYPES: RecordType[] = [
  'project',
  'part',
  'photo',
  'donor',
  'box',
  'diagram',
  'clearanceCheck',
  'task',
  'reminder',
];

/** Returns "2 builds · 40 parts". Minor records, such as wires, are named only when there is nothing else. */
function describeCounts(counts: RecordCounts, { formatCount }: Formatters): string {
  const listedTypes = MAIN_TYPES.some((type) => counts[type]) ? MAIN_TYPES : RECORD_TYPES;
  const countTexts = listedTypes.map((type) => {
    const { singular, plural } = RECORD_LABELS[type];
    return counts[type] ? formatCount(counts[type], singular.toLowerCase(), plural.toLowerCase()) : null;
  });
  // No-break spaces keep each count on one line with its label.
  return joinDetails(...countTexts.map((text) => text?.replaceAll(' ', '\u00a0')));
}

interface RestorePreviewProps {
  fileName: string;
  backup: OpenedBackup;
  onChangeFile: () => unknown;
}

export function RestorePreview({ fileName, backup, onChangeFile }: RestorePreviewProps) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const formatters = useFormatters();
  const { runRestore, progress, cancelOperation } = useRestore(backup);
  const [bringsBackDeleted, setBringsBackDeleted] = useState(false);
  const { projects, countsByProjectId, newerCounts, deletedCounts } = backup.summary;
  const newerText = describeCounts(newerCounts, formatters);
  const deletedText = describeCounts(deletedCounts, formatters);

  async function submitRestore() {
    if (!(await runRestore(bringsBackDeleted)).ok) return;
    haptics.signalSuccess();
    showMessage(newerText || bringsBackDeleted ? 'Backup restored' : 'This backup had nothing new');
    navigation.navigate('Main', { screen: 'Builds' }, { pop: true });
  }

  return (
    <Screen title="Restore a backup">
      <ScrollContent>
        <ChosenFileCard
          icon="archive-outline"
          title={formatters.formatDateTime(new Date(backup.manifest.createdAt))}
          subtitle={fileName}
          onChange={onChangeFile}
        />
        <SettingsSection title="What changes">
          {newerText ? (
            <Row icon="add-circle-outline" title="Added or updated" subtitle={newerText} />
          ) : (
            <Row icon="checkmark-done" title="Nothing new" subtitle="No record in it is newer than this phone’s." />
          )}
          {deletedText ? (
            <SwitchRow
              icon="arrow-undo-outline"
              title="Bring back deleted items"
              subtitle={`Deleted since this backup: ${deletedText}`}
              isOn={bringsBackDeleted}
              onChange={setBringsBackDeleted}
            />
          ) : null}
          <Row icon="shield-checkmark-outline" tone="success" title="Your newer work stays" />
        </SettingsSection>
        <SettingsSection title="In this backup">
          {projects.length === 0 && <Row icon={RECORD_ICONS.project} tone="neutral" title="No builds" />}
          {projects.map(({ id, name, isInTrash }) => (
            <Row
              key={id}
              icon={isInTrash ? 'trash-outline' : RECORD_ICONS.project}
              title={name}
              subtitle={describeCounts(countsByProjectId.get(id) ?? {}, formatters)}
              caption={isInTrash ? 'In the Trash' : undefined}
            />
          ))}
        </SettingsSection>
      </ScrollContent>
      <BottomBar primaryAction={{ label: 'Restore', onPress: submitRestore }} />
      {progress && <ProgressSheet title="Restoring" progress={progress} onCancel={cancelOperation} />}
    </Screen>
  );
}
