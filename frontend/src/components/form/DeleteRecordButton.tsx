import type { RecordType } from '../../domain/records';
import { RECORD_LABELS } from '../../domain/recordText';
import { useExclusiveRunner } from '../../hooks/useExclusiveRunner';
import { useDeleteRecords } from '../../hooks/useTrash';
import { IconButton } from '../IconButton';

/** The header button that moves a form's record to the Trash. */
export function DeleteRecordButton({ type, id, onDeleted }: { type: RecordType; id: string; onDeleted: () => void }) {
  const deleteRecords = useDeleteRecords();
  const runExclusively = useExclusiveRunner();

  async function deleteRecord() {
    if (await deleteRecords(type, [id])) onDeleted();
  }

  return (
    <IconButton
      icon="trash-outline"
      label={`Delete ${RECORD_LABELS[type].singular.toLowerCase()}`}
      color="error"
      onPress={() => runExclusively(deleteRecord)}
    />
  );
}
