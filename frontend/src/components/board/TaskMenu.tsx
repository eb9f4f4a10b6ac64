import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Task } from '../../domain/records';
import { TASK_PRIORITIES, TASK_PRIORITY_LABELS } from '../../domain/tasks';
import { useTaskActions } from '../../hooks/useTasks';
import { useDeleteRecords } from '../../hooks/useTrash';
import { MenuButton } from '../MenuButton';
import type { MenuItem } from '../MenuSheet';
import { PickerSheet } from '../PickerSheet';
import { PRIORITY_ICONS } from './priorityIcons';

export function TaskMenu({ task }: { task: Task }) {
  const navigation = useNavigation();
  const { updateTask, completeTask, moveTask, convertItemToPart } = useTaskActions();
  const deleteRecords = useDeleteRecords();
  const [isChoosingItem, setIsChoosingItem] = useState(false);
  const taskId = task.id;
  const itemOptions = task.neededItems.flatMap(({ text, done }, index) =>
    done ? [] : [{ label: text, value: { taskId, index, text } }],
  );

  const statusItem: MenuItem =
    task.status === 'open'
      ? { label: 'Mark done', icon: 'checkmark-circle-outline', onPress: () => completeTask(taskId) }
      : { label: 'Reopen', icon: 'refresh-outline', onPress: () => updateTask(taskId, { status: 'open' }) };
  const moveItems = TASK_PRIORITIES.filter((priority) => priority !== task.priority).map((priority) => ({
    label: `Move to ${TASK_PRIORITY_LABELS[priority]}`,
    icon: PRIORITY_ICONS[priority],
    onPress: () => moveTask(task, priority),
  }));
  const conversionItem: MenuItem = {
    label: 'Turn an item into a part',
    icon: 'construct-outline',
    onPress: () => setIsChoosingItem(true),
  };
  const items: MenuItem[] = [
    statusItem,
    ...moveItems,
    ...(itemOptions.length > 0 ? [conversionItem] : []),
    { label: 'Remind me', icon: 'alarm-outline', onPress: () => navigation.navigate('ReminderForm', { taskId }) },
    { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: () => deleteRecords('task', [taskId]) },
  ];

  return (
    <>
      <MenuButton label={`Menu for ${task.title}`} title={task.title} items={items} color="onSurfaceVariant" />
      {isChoosingItem && (
        <PickerSheet
          title="Which item becomes a part?"
          options={itemOptions}
          onSelect={convertItemToPart}
          onClose={() => setIsChoosingItem(false)}
        />
      )}
    </>
  );
}
