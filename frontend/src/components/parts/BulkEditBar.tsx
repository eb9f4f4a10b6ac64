import { useState } from 'react';
import { View } from 'react-native';

import type { FieldsOf } from '../../domain/records';
import { useBoxes } from '../../hooks/useBoxes';
import { useCategories } from '../../hooks/useCategories';
import { useDonors } from '../../hooks/useDonors';
import { useFormatters } from '../../hooks/useFormatters';
import { usePartActions } from '../../hooks/useParts';
import { useDeleteRecords } from '../../hooks/useTrash';
import { showMessage } from '../../store/messageStore';
import { BoxFormSheet } from '../boxes/BoxFormSheet';
import { PickerSheet } from '../PickerSheet';
import { SelectionBar } from '../SelectionBar';
import { createBoxOptions, createCategoryOptions, createDonorOptions } from './referenceOptions';
import { StatusPickerSheet } from './StatusPickerSheet';

interface BulkEditBarProps {
  projectId: string;
  partIds: string[];
  onSelectAll: () => unknown;
  onEndSelection: () => void;
}

/** The actions on the selected parts. Each is one transaction. */
export function BulkEditBar({ projectId, partIds, onSelectAll, onEndSelection }: BulkEditBarProps) {
  const { formatCount } = useFormatters();
  const categories = useCategories(projectId).data;
  const donors = useDonors(projectId).data;
  const boxes = useBoxes(projectId).data;
  const { updateParts } = usePartActions();
  const deleteRecords = useDeleteRecords();
  const [openPicker, setOpenPicker] = useState<'category' | 'status' | 'donor' | 'box' | 'newBox' | null>(null);
  const closePicker = () => setOpenPicker(null);

  async function applyChanges(changes: Partial<FieldsOf<'part'>>) {
    const result = await updateParts(partIds, changes);
    if (!result.ok) return;
    showMessage(`${formatCount(partIds.length, 'part')} updated`);
    onEndSelection();
  }

  async function deleteParts() {
    if (await deleteRecords('part', partIds)) onEndSelection();
  }

  return (
    <View>
      <SelectionBar
        selectedCount={partIds.length}
        onSelectAll={onSelectAll}
        onEndSelection={onEndSelection}
        actions={[
          { label: 'Category', icon: 'albums-outline', onPress: () => setOpenPicker('category') },
          { label: 'Status', icon: 'flag-outline', onPress: () => setOpenPicker('status') },
          { label: 'Donor', icon: 'car-outline', onPress: () => setOpenPicker('donor') },
          { label: 'Box', icon: 'cube-outline', onPress: () => setOpenPicker('box') },
          { label: 'Delete', icon: 'trash-outline', onPress: deleteParts },
        ]}
      />
      {openPicker === 'category' && (
        <PickerSheet
          title="Move to category"
          options={createCategoryOptions(categories)}
          onSelect={(categoryId) => applyChanges({ categoryId })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'status' && (
        <StatusPickerSheet onSelect={(status) => applyChanges({ status })} onClose={closePicker} />
      )}
      {openPicker === 'donor' && (
        <PickerSheet
          title="Donor vehicle"
          options={createDonorOptions(donors)}
          onSelect={(donorId) => applyChanges({ donorId })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'box' && (
        <PickerSheet
          title="Move to box"
          options={createBoxOptions(boxes)}
          onSelect={(boxId) => applyChanges({ boxId })}
          createAction={{ label: 'New box', onPress: () => setOpenPicker('newBox') }}
          onClose={closePicker}
        />
      )}
      {openPicker === 'newBox' && boxes && (
        <BoxFormSheet
          projectId={projectId}
          projectBoxes={boxes}
          onSaved={(box) => applyChanges({ boxId: box.id })}
          onClose={closePicker}
        />
      )}
    </View>
  );
}
