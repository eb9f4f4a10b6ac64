import { useState } from 'react';

import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { useLastImport } from '../../hooks/useSpreadsheet';
import { showMessage } from '../../store/messageStore';
import { Button } from '../Button';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { Row } from '../Row';

/** Keeps Undo available after its message has gone, since a wrong import takes a while to notice. */
export function LastImportCard({ projectId }: { projectId: string }) {
  const { formatCount, formatDateTime } = useFormatters();
  const { lastImport, undoLastImport } = useLastImport(projectId);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!lastImport) return null;
  const partCountText = formatCount(lastImport.createdIds.part.length, 'part');

  async function undoImport() {
    if ((await undoLastImport(projectId)).ok) showMessage('Import undone');
  }

  return (
    <Card>
      <Row
        icon="time-outline"
        title="Last import"
        subtitle={joinDetails(partCountText, lastImport.fileName)}
        caption={formatDateTime(new Date(lastImport.importedAt))}
        trailing={
          <Button
            variant="link"
            label="Undo"
            accessibilityLabel="Undo last import"
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Move ${partCountText} to the Trash?`}
          message="This includes parts that you have edited since. The categories, boxes and donors that the import added go too, unless another part uses them."
          confirmLabel="Undo import"
          isDestructive
          onConfirm={undoImport}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
