import type { DiagramRecordType } from '../../db/diagramEdits';
import { RECORD_LABELS } from '../../domain/recordText';
import { useDiagramEdits } from '../../hooks/useDiagramEdits';
import { useExclusiveRunner } from '../../hooks/useExclusiveRunner';
import { IconButton } from '../IconButton';

interface DeleteRecordButtonProps {
  type: DiagramRecordType;
  record: { id: string; diagramId: string };
  onDeleted: () => void;
}

/** Deletes a component, wire or note from the header of its form. */
export function DeleteRecordButton({ type, record, onDeleted }: DeleteRecordButtonProps) {
  const { deleteRecord } = useDiagramEdits(record.diagramId);
  const runExclusively = useExclusiveRunner();

  async function deleteAndNotify() {
    if (await deleteRecord(type, record.id)) onDeleted();
  }

  return (
    <IconButton
      icon="trash-outline"
      label={`Delete ${RECORD_LABELS[type].singular.toLowerCase()}`}
      color="error"
      onPress={() => runExclusively(deleteAndNotify)}
    />
  );
}
