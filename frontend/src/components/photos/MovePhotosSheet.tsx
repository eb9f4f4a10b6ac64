import { useState } from 'react';

import type { PhotoTarget } from '../../domain/photos';
import { formatVehicleName, formatVehicleNumber } from '../../domain/vehicle';
import { useDonors } from '../../hooks/useDonors';
import { useMovePhotos } from '../../hooks/usePhotos';
import { PartPickerSheet } from '../parts/PartPickerSheet';
import { PickerSheet } from '../PickerSheet';
import { RECORD_ICONS } from '../recordIcons';
import { Row } from '../Row';
import { Sheet, SheetBody } from '../Sheet';
import { FolderNameSheet } from './FolderNameSheet';
import { FolderPickerSheet } from './FolderPickerSheet';
import { PhotoThumbnail } from './PhotoThumbnail';

interface MovePhotosSheetProps {
  projectId: string;
  photoIds: string[];
  onMoved?: () => void;
  onClose: () => void;
}

/** Asks for the kind of destination, then for the destination, and moves the photos there. */
export function MovePhotosSheet({ projectId, photoIds, onMoved, onClose }: MovePhotosSheetProps) {
  const movePhotos = useMovePhotos();
  const donors = useDonors(projectId).data ?? [];
  const [step, setStep] = useState<'kind' | 'part' | 'donor' | 'folder' | 'newFolder'>('kind');

  async function moveToTarget(target: PhotoTarget) {
    if (await movePhotos(photoIds, target)) onMoved?.();
  }

  switch (step) {
    case 'kind':
      return (
        <Sheet title="Move to" onClose={onClose}>
          <SheetBody hasRows>
            <Row icon={RECORD_ICONS.part} title="A part" onPress={() => setStep('part')} />
            {donors.length > 0 && <Row icon={RECORD_ICONS.donor} title="A donor" onPress={() => setStep('donor')} />}
            <Row icon={RECORD_ICONS.photoFolder} title="A folder" onPress={() => setStep('folder')} />
            <Row icon="add" title="A new folder" onPress={() => setStep('newFolder')} />
          </SheetBody>
        </Sheet>
      );
    case 'part':
      return (
        <PartPickerSheet
          title="Move to a part"
          projectId={projectId}
          onConfirm={([id]) => id && moveToTarget({ type: 'part', id })}
          onClose={onClose}
        />
      );
    case 'donor':
      return (
        <PickerSheet
          title="Move to a donor"
          options={donors.map((donor) => ({
            value: donor.id,
            label: formatVehicleName(donor),
            description: formatVehicleNumber(donor) ?? undefined,
            leading: <PhotoThumbnail photoId={donor.photoId} icon={RECORD_ICONS.donor} />,
          }))}
          onSelect={(id) => moveToTarget({ type: 'donor', id })}
          onClose={onClose}
        />
      );
    case 'folder':
      return (
        <FolderPickerSheet
          title="Move to a folder"
          projectId={projectId}
          onSelect={({ target }) => moveToTarget(target)}
          onClose={onClose}
        />
      );
    case 'newFolder':
      return (
        <FolderNameSheet
          projectId={projectId}
          onSaved={(id) => moveToTarget({ type: 'photoFolder', id })}
          onClose={onClose}
        />
      );
  }
}
