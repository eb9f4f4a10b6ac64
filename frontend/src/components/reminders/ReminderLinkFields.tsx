import { useController, type Control } from 'react-hook-form';

import type { ReminderFormValues, ReminderInput } from '../../domain/forms/reminderForm';
import type { Project } from '../../domain/records';
import { TASK_PRIORITY_LABELS } from '../../domain/tasks';
import { useRecord } from '../../hooks/useRecord';
import { useOpenTasks } from '../../hooks/useTasks';
import { SelectField } from '../form/SelectField';
import { PartPickerSheet } from '../parts/PartPickerSheet';
import { PickerSheet } from '../PickerSheet';
import { Text } from '../Text';

interface ReminderLinkFieldsProps {
  control: Control<ReminderFormValues, unknown, ReminderInput>;
  projects: Project[];
}

/** A reminder's project, and the one part or task in it that its notification opens. */
export function ReminderLinkFields({ control, projects }: ReminderLinkFieldsProps) {
  const { value: projectId, onChange: changeProjectId } = useController({ control, name: 'projectId' }).field;
  const { value: partId, onChange: changePartId } = useController({ control, name: 'partId' }).field;
  const { value: taskId, onChange: changeTaskId } = useController({ control, name: 'taskId' }).field;
  const part = useRecord('part', partId ?? undefined).data;
  const task = useRecord('task', taskId ?? undefined).data;
  const openTasks = useOpenTasks(projectId).data ?? [];

  function replaceLink(link: { partId?: string; taskId?: string }) {
    changePartId(link.partId ?? null);
    changeTaskId(link.taskId ?? null);
  }

  function selectProject(selectedId: string) {
    if (selectedId !== projectId) replaceLink({});
    changeProjectId(selectedId);
  }

  return (
    <>
      <SelectField
        label="Build"
        valueText={projects.find(({ id }) => id === projectId)?.name}
        renderPicker={(closePicker) => (
          <PickerSheet
            title="Build"
            options={projects.map(({ id, name }) => ({ value: id, label: name }))}
            selectedValue={projectId}
            onSelect={selectProject}
            onClose={closePicker}
          />
        )}
      />
      <SelectField
        label="Part"
        placeholder="None"
        valueText={part?.name}
        onClear={() => replaceLink({})}
        renderPicker={(closePicker) => (
          <PartPickerSheet
            title="Part"
            projectId={projectId}
            initialPartIds={partId ? [partId] : []}
            onConfirm={([selectedId]) => replaceLink({ partId: selectedId })}
            onClose={closePicker}
          />
        )}
      />
      <SelectField
        label="Task"
        placeholder="None"
        valueText={task?.title}
        onClear={() => replaceLink({})}
        renderPicker={(closePicker) => (
          <PickerSheet
            title="Task"
            options={openTasks.map(({ id, title, priority }) => ({
              value: id,
              label: title,
              description: TASK_PRIORITY_LABELS[priority],
            }))}
            selectedValue={taskId ?? undefined}
            onSelect={(selectedId) => replaceLink({ taskId: selectedId })}
            onClose={closePicker}
          />
        )}
      />
      <Text variant="detail" color="onSurfaceVariant">
        Link a part or a task, and tapping the notification opens it.
      </Text>
    </>
  );
}
