import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Box } from '../../domain/records';
import { useBoxes } from '../../hooks/useBoxes';
import { useDeleteRecords } from '../../hooks/useTrash';
import { MenuButton } from '../MenuButton';
import type { MenuItem } from '../MenuSheet';
import { BoxFormSheet } from './BoxFormSheet';

export function BoxMenu({ box }: { box: Box }) {
  const { id: boxId, projectId } = box;
  const navigation = useNavigation();
  const deleteRecords = useDeleteRecords();
  const projectBoxes = useBoxes(projectId).data ?? [];
  const [isEditing, setIsEditing] = useState(false);

  async function deleteBox() {
    if (await deleteRecords('box', [boxId])) navigation.goBack();
  }

  const items: MenuItem[] = [
    { label: 'Edit name and location', icon: 'create-outline', onPress: () => setIsEditing(true) },
    {
      label: 'New part in this box',
      icon: 'add',
      onPress: () => navigation.navigate('PartForm', { projectId, boxId }),
    },
    { label: 'Delete box, keep its parts', icon: 'trash-outline', isDestructive: true, onPress: deleteBox },
  ];

  return (
    <>
      <MenuButton label="Box menu" title={box.name} items={items} />
      {isEditing && (
        <BoxFormSheet projectId={projectId} projectBoxes={projectBoxes} box={box} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
