import { useNavigation } from '@react-navigation/native';

import type { Part } from '../../domain/records';
import { useDeleteRecords } from '../../hooks/useTrash';
import { MenuButton } from '../MenuButton';
import type { MenuItem } from '../MenuSheet';

export function PartMenu({ part: { id: partId, projectId, name } }: { part: Part }) {
  const navigation = useNavigation();
  const deleteRecords = useDeleteRecords();

  async function deletePart() {
    if (await deleteRecords('part', [partId])) navigation.goBack();
  }

  const items: MenuItem[] = [
    { label: 'Remind me', icon: 'alarm-outline', onPress: () => navigation.navigate('ReminderForm', { partId }) },
    {
      label: 'Duplicate',
      icon: 'copy-outline',
      onPress: () => navigation.navigate('PartForm', { projectId, duplicatedPartId: partId }),
    },
    { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: deletePart },
  ];
  return <MenuButton label="Part menu" title={name} items={items} />;
}
