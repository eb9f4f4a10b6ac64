import { RestorePreview } from '../../components/backup/RestorePreview';
import { RowGroup } from '../../components/Card';
import { FileChooserScreen } from '../../components/FileChooserScreen';
import { ProgressSheet } from '../../components/ProgressSheet';
import { Row } from '../../components/Row';
import { useBackupChooser } from '../../hooks/useBackup';

export function RestoreScreen() {
  const { chosenFile, chooseFile, progress, cancelOperation } = useBackupChooser();
  return (
    <>
      {chosenFile?.content ? (
        <RestorePreview
          key={chosenFile.id}
          fileName={chosenFile.name}
          backup={chosenFile.content}
          onChangeFile={chooseFile}
        />
      ) : (
        <FileChooserScreen
          title="Restore a backup"
          introduction={{
            icon: 'archive-outline',
            title: 'Get your builds back',
            message: 'Choose a Fendertag backup from this phone or another one.',
          }}
          refusal={chosenFile?.refusal}
          onChooseFile={chooseFile}
        >
          <RowGroup>
            <Row
              icon="eye-outline"
              title="See it first"
              subtitle="The whole file is checked before anything changes."
            />
            <Row
              icon="shield-checkmark-outline"
              tone="success"
              title="Your newer work stays"
              subtitle="A backup is added to what’s on this phone."
            />
          </RowGroup>
        </FileChooserScreen>
      )}
      {progress && <ProgressSheet title="Reading the backup" progress={progress} onCancel={cancelOperation} />}
    </>
  );
}
