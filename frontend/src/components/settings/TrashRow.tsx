import { useState } from 'react';

import type { TrashEntry } from '../../db/trash';
import { toCalendarDate } from '../../domain/calendarDate';
import type { RecordType } from '../../domain/records';
import { getRecordText, RECORD_LABELS } from '../../domain/recordText';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { useTrashActions } from '../../hooks/useTrash';
import { showMessage } from '../../store/messageStore';
import { ConfirmSheet } from '../ConfirmSheet';
import { MenuSheet } from '../MenuSheet';
import { RecordThumbnail } from '../RecordThumbnail';
import { Row } from '../Row';
import { OrphanRestoreSheet } from './OrphanRestoreSheet';

const CASCADE_WARNINGS: Partial<Record<RecordType, string>> = {
  project: 'Its parts, photos and everything else in it go with it.',
  part: 'Its history goes with it. Its photos stay in the build.',
  diagram: 'Its components, wires and notes go with it.',
  diagramComponent: 'Its wires go with it.',
};

export function TrashRow({ entry }: { entry: TrashEntry }) {
  const { formatDate } = useFormatters();
  const { restoreRecord, deletePermanently } = useTrashActions();
  const [openSheet, setOpenSheet] = useState<'menu' | 'projects' | 'confirm' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { type, record } = entry;
  const typeLabel = RECORD_LABELS[type].singular;
  const title = getRecordText(type, record).title || typeLabel;

  async function restoreEntry() {
    if (entry.isOrphan) setOpenSheet('projects');
    else if ((await restoreRecord(type, record.id)).ok) showMessage(`${typeLabel} restored`);
  }

  return (
    <>
      <Row
        leading={<RecordThumbnail target={entry} />}
        title={title}
        subtitle={joinDetails(
          typeLabel,
          entry.isOrphan && 'its build was deleted for good',
          record.deletedAt && `deleted ${formatDate(toCalendarDate(new Date(record.deletedAt)))}`,
        )}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={title}
          items={[
            { label: 'Restore', icon: 'arrow-undo-outline', onPress: restoreEntry },
            {
              label: 'Delete for good',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => setOpenSheet('confirm'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'projects' && entry.isOrphan && (
        <OrphanRestoreSheet type={entry.type} id={record.id} onClose={closeSheet} />
      )}
      {openSheet === 'confirm' && (
        <ConfirmSheet
          title={`Delete ${title} for good?`}
          message={[CASCADE_WARNINGS[type], 'This can’t be undone.'].filter(Boolean).join(' ')}
          confirmLabel="Delete for good"
          isDestructive
          onConfirm={() => deletePermanently(type, [record.id])}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
