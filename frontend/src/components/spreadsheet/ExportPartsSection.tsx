import type { Project } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { usePartExport } from '../../hooks/useSpreadsheet';
import { ProgressSheet } from '../ProgressSheet';
import { Row } from '../Row';
import { SettingsSection } from '../settings/SettingsSection';

export function ExportPartsSection({ project }: { project: Project }) {
  const { isMoneyHidden } = useFormatters();
  const { exportParts, progress, cancelOperation } = usePartExport(project);
  return (
    <>
      <SettingsSection title="Spreadsheet">
        <Row
          icon="grid-outline"
          title="Export parts"
          subtitle={isMoneyHidden ? 'A CSV file, without prices' : 'A CSV file for Excel, Numbers or Sheets'}
          onPress={exportParts}
        />
      </SettingsSection>
      {progress && <ProgressSheet title="Exporting parts" progress={progress} onCancel={cancelOperation} />}
    </>
  );
}
