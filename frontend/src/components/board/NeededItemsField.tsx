import { useController, useFieldArray, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { MAX_NEEDED_ITEM_COUNT, type TaskInput } from '../../domain/forms/taskForm';
import { Button } from '../Button';
import { Field } from '../form/Field';
import { Input } from '../form/Input';
import { IconButton } from '../IconButton';
import { SelectionMark } from '../SelectionMark';
import { HorizontalStack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface NeededItemRowProps {
  control: Control<TaskInput>;
  index: number;
  onSubmit: () => void;
  onRemove: () => void;
}

function NeededItemRow({ control, index, onSubmit, onRemove }: NeededItemRowProps) {
  const { value: done, onChange: changeDone } = useController({ control, name: `neededItems.${index}.done` }).field;
  const {
    field: { ref, value: text, onChange: changeText },
    fieldState: { error },
  } = useController({ control, name: `neededItems.${index}.text` });
  const label = `Item ${index + 1}`;
  return (
    <>
      <HorizontalStack gap="tiny">
        <Touchable
          role="checkbox"
          aria-label={`${label} done`}
          aria-checked={done}
          onPress={() => changeDone(!done)}
          style={styles.checkbox}
        >
          <SelectionMark isSelected={done} />
        </Touchable>
        <Input
          ref={ref}
          aria-label={label}
          value={text}
          onChangeText={changeText}
          hasError={Boolean(error)}
          enterKeyHint="next"
          submitBehavior={text ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={text ? onSubmit : undefined}
          frameStyle={styles.input}
          trailing={
            <IconButton
              icon="close"
              label={`Remove ${label.toLowerCase()}`}
              color="onSurfaceVariant"
              onPress={onRemove}
            />
          }
        />
      </HorizontalStack>
      {error && (
        <Text role="alert" variant="detail" color="error">
          {error.message}
        </Text>
      )}
    </>
  );
}

/** Edits a task's checklist. The return key starts the next item, and on an empty item ends the input. */
export function NeededItemsField({ control }: { control: Control<TaskInput> }) {
  const { fields, insert, remove } = useFieldArray({ control, name: 'neededItems' });
  const isFull = fields.length >= MAX_NEEDED_ITEM_COUNT;

  function insertItem(index: number) {
    if (!isFull) insert(index, { text: '', done: false }, { focusName: `neededItems.${index}.text` });
  }

  return (
    <Field label="Needed items" hint={isFull ? `A task can list up to ${MAX_NEEDED_ITEM_COUNT} items.` : undefined}>
      {fields.map(({ id }, index) => (
        <NeededItemRow
          key={id}
          control={control}
          index={index}
          onSubmit={() => insertItem(index + 1)}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        variant="secondary"
        icon="add"
        label="Add item"
        disabled={isFull}
        onPress={() => insertItem(fields.length)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  checkbox: { alignItems: 'center', justifyContent: 'center' },
  input: { flex: 1 },
});
