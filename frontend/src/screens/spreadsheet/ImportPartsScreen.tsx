import { RowGroup } from '../../components/Card';
import { FileChooserScreen } from '../../components/FileChooserScreen';
import { ProgressSheet } from '../../components/ProgressSheet';
import { Row } from '../../components/Row';
import { ImportPreview } from '../../components/spreadsheet/ImportPreview';
import { LastImportCard } from '../../components/spreadsheet/LastImportCard';
import { useSpreadsheetChooser } from '../../hooks/useSpreadsheet';
import type { ScreenProps } from '../../navigation/routeTypes';

export function ImportPartsScreen({ route }: ScreenProps<'ImportParts'>) {
  const { projectId } = route.params;
  const { chosenFile, chooseFile, progress, cancelOperation } = useSpreadsheetChooser(projectId);
  return (
    <>
      {chosenFile?.content ? (
        <ImportPreview
          key={chosenFile.id}
          projectId={projectId}
          fileName={chosenFile.name}
          {...chosenFile.content}
          onChangeFile={chooseFile}
        />
      ) : (
        <FileChooserScreen
          title="Import parts"
          introduction={{
            icon: 'grid-outline',
            title: 'Bring in your spreadsheet',
            message: 'You’ll see a preview before anything is added.',
          }}
          refusal={chosenFile?.refusal}
          onChooseFile={chooseFile}
        >
          <LastImportCard projectId={projectId} />
          <RowGroup>
            <Row
              icon="download-outline"
              title="Save it as CSV or TSV"
              subtitle="In Excel, pick “CSV UTF-8”. Up to 50,000 rows."
            />
            <Row
              icon="list-outline"
              title="Keep your own columns"
              subtitle="One part a row, and only its name is needed."
            />
            <Row
              icon="albums-outline"
              title="Nothing to set up"
              subtitle="Missing categories, boxes and donors are added."
            />
          </RowGroup>
        </FileChooserScreen>
      )}
      {progress && <ProgressSheet title="Reading the file" progress={progress} onCancel={cancelOperation} />}
    </>
  );
}
