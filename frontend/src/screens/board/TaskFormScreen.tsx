import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import { NeededItemsField } from '../../components/board/NeededItemsField';
import { PriorityField } from '../../components/board/PriorityField';
import { Card } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { DeleteRecordButton } from '../../components/form/DeleteRecordButton';
import { FormLoader } from '../../components/form/FormLoader';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { LinkedPartsField } from '../../components/parts/LinkedPartsField';
import { SwitchRow } from '../../components/SwitchRow';
import { pickChangedFields } from '../../domain/forms/changedFields';
import { createEmptyTaskFormValues, taskFormSchema, type TaskInput } from '../../domain/forms/taskForm';
import type { Task } from '../../domain/records';
import { useFormController } from '../../hooks/useFormController';
import { useRecord } from '../../hooks/useRecord';
import { useTaskActions } from '../../hooks/useTasks';
import type { ScreenProps } from '../../navigation/routeTypes';

function TaskForm({ title, task, route, navigation }: ScreenProps<'TaskForm'> & { title: string; task: Task | null }) {
  const { projectId, priority } = route.params;
  const form = useForm<TaskInput>({
    resolver: zodResolver(taskFormSchema),
    defaultValues: task ?? createEmptyTaskFormValues(priority),
  });
  const { control } = form;
  const { value: status, onChange: changeStatus } = useController({ control, name: 'status' }).field;
  const { submitForm, closeForm, discardPrompt } = useFormController(form);
  const { createTask, updateTask } = useTaskActions();

  function saveTask(input: TaskInput) {
    return task ? updateTask(task.id, pickChangedFields(task, input)) : createTask(projectId, input);
  }

  return (
    <FormScreen
      title={title}
      headerActions={
        task && (
          <>
            <IconButton
              icon="alarm-outline"
              label="Remind me"
              onPress={() => navigation.navigate('ReminderForm', { taskId: task.id })}
            />
            <DeleteRecordButton type="task" id={task.id} onDeleted={closeForm} />
          </>
        )
      }
      discardPrompt={discardPrompt}
      primaryAction={{ label: 'Save', onPress: () => submitForm(saveTask) }}
    >
      <TextField control={control} name="title" label="Title" placeholder="Bleed the brakes" autoFocus={!task} />
      <PriorityField control={control} />
      <DateField control={control} name="milestoneDate" label="Milestone" emptyText="No date" />
      <LinkedPartsField control={control} name="partIds" label="Linked parts" projectId={projectId} />
      <NeededItemsField control={control} />
      {task && (
        <Card>
          <SwitchRow
            icon="checkmark-done-outline"
            title="Task done"
            isOn={status === 'done'}
            onChange={(isOn) => changeStatus(isOn ? 'done' : 'open')}
          />
        </Card>
      )}
    </FormScreen>
  );
}

export function TaskFormScreen(props: ScreenProps<'TaskForm'>) {
  const { taskId } = props.route.params;
  const taskQuery = useRecord('task', taskId);
  const title = taskId ? 'Task' : 'New task';
  return (
    <FormLoader title={title} query={taskQuery}>
      {(task) => <TaskForm {...props} title={title} task={task} />}
    </FormLoader>
  );
}
