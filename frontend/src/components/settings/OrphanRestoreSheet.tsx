import type { OrphanType } from '../../db/orphans';
import { RECORD_LABELS } from '../../domain/recordText';
import { useRestoreTargets, useTrashActions } from '../../hooks/useTrash';
import { showMessage } from '../../store/messageStore';
import { Notice } from '../Notice';
import { PickerSheet } from '../PickerSheet';
import { Sheet, SheetSection } from '../Sheet';

const TITLE = 'Restore into which build?';

export function OrphanRestoreSheet({ type, id, onClose }: { type: OrphanType; id: string; onClose: () => void }) {
  const projects = useRestoreTargets().data;
  const { restoreOrphan } = useTrashActions();

  async function restoreInto(projectId: string) {
    if ((await restoreOrphan(type, id, projectId)).ok) showMessage(`${RECORD_LABELS[type].singular} restored`);
  }

  if (!projects) return null;
  if (projects.length === 0) {
    return (
      <Sheet title={TITLE} onClose={onClose}>
        <SheetSection>
          <Notice message="You have no builds. Start one first, then come back here." />
        </SheetSection>
      </Sheet>
    );
  }
  const options = projects.map((project) => ({ value: project.id, label: project.name }));
  return <PickerSheet title={TITLE} options={options} onSelect={restoreInto} onClose={onClose} />;
}
