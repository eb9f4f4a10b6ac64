import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Project } from '../../domain/records';
import { useGarageModeSwitch } from '../../hooks/useGarageMode';
import { useDeleteRecords } from '../../hooks/useTrash';
import { ConfirmSheet } from '../ConfirmSheet';
import { MenuButton } from '../MenuButton';
import type { MenuItem } from '../MenuSheet';

export function ProjectMenu({ project }: { project: Project }) {
  const navigation = useNavigation();
  const deleteRecords = useDeleteRecords();
  const { toggleGarageMode, ...switchState } = useGarageModeSwitch();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const projectId = project.id;

  async function deleteProject() {
    if (await deleteRecords('project', [projectId])) navigation.navigate('Main', { screen: 'Builds' }, { pop: true });
  }

  const items: MenuItem[] = [
    { label: 'Garage mode', icon: 'hand-left-outline', switchState, onPress: toggleGarageMode },
    { label: 'Export', icon: 'share-outline', onPress: () => navigation.navigate('Export', { projectId }) },
    {
      label: 'Import parts',
      icon: 'download-outline',
      onPress: () => navigation.navigate('ImportParts', { projectId }),
    },
    { label: 'Build history', icon: 'time-outline', onPress: () => navigation.navigate('BuildHistory', { projectId }) },
    { label: 'Categories', icon: 'albums-outline', onPress: () => navigation.navigate('Categories', { projectId }) },
    { label: 'Edit', icon: 'create-outline', onPress: () => navigation.navigate('ProjectForm', { projectId }) },
    { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: () => setIsConfirmingDelete(true) },
  ];

  return (
    <>
      <MenuButton label="Project menu" title={project.name} color="onHeader" items={items} />
      {isConfirmingDelete && (
        <ConfirmSheet
          title={`Delete ${project.name}?`}
          message="The build and everything in it moves to the Trash. You can restore it from Settings."
          confirmLabel="Delete build"
          isDestructive
          onConfirm={deleteProject}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
