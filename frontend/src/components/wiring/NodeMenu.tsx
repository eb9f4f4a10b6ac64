import { useNavigation } from '@react-navigation/native';

import type { DiagramContent } from '../../domain/wiring/diagramContent';
import type { DiagramNode } from '../../domain/wiring/nodes';
import { useDiagramEdits } from '../../hooks/useDiagramEdits';
import { MenuSheet, type MenuItem } from '../MenuSheet';
import { RECORD_ICONS } from '../recordIcons';

interface NodeMenuProps {
  content: DiagramContent;
  node: DiagramNode;
  onMove: () => void;
  onDuplicate: () => void;
  onClose: () => void;
}

export function NodeMenu({ content, node, onMove, onDuplicate, onClose }: NodeMenuProps) {
  const navigation = useNavigation();
  const diagramId = content.diagram.id;
  const { deleteRecord } = useDiagramEdits(diagramId);
  const component = content.components.find(({ id }) => id === node.id);
  const partId = component?.partId;

  function openForm() {
    if (node.type === 'canvasNote') navigation.navigate('CanvasNoteForm', { diagramId, noteId: node.id });
    else navigation.navigate('ComponentForm', { diagramId, componentId: node.id });
  }

  const items: MenuItem[] = [
    { label: 'Edit', icon: 'create-outline', onPress: openForm },
    { label: 'Move', icon: 'move-outline', onPress: onMove },
  ];
  if (component) items.push({ label: 'Duplicate', icon: 'copy-outline', onPress: onDuplicate });
  if (partId) {
    const openPart = () => navigation.navigate('PartDetail', { partId });
    items.push({ label: 'Open part', icon: RECORD_ICONS.part, onPress: openPart });
  }
  items.push({
    label: 'Delete',
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => deleteRecord(node.type, node.id),
  });

  return <MenuSheet title={component?.label ?? 'Note'} items={items} onClose={onClose} />;
}
