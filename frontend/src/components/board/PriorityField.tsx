import { useController, type Control } from 'react-hook-form';

import type { TaskInput } from '../../domain/forms/taskForm';
import { TASK_PRIORITIES, TASK_PRIORITY_LABELS } from '../../domain/tasks';
import { Chip, ChipGroup } from '../Chip';
import { Field } from '../form/Field';

export function PriorityField({ control }: { control: Control<TaskInput> }) {
  const { value, onChange } = useController({ control, name: 'priority' }).field;
  return (
    <Field label="Column">
      <ChipGroup>
        {TASK_PRIORITIES.map((priority) => (
          <Chip
            key={priority}
            label={TASK_PRIORITY_LABELS[priority]}
            isSelected={priority === value}
            onPress={() => onChange(priority)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
