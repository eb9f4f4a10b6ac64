import { useController, type FieldValues } from 'react-hook-form';

import { useDictation } from '../../hooks/useDictation';
import { useProGate } from '../../hooks/useProGate';
import { useSpeechAvailability } from '../../hooks/useSpeechAvailability';
import { DictationButton } from '../dictation/DictationButton';
import { DictationNotice } from '../dictation/DictationNotice';
import { ListeningIndicator } from '../dictation/ListeningIndicator';
import { VerticalStack } from '../Stack';
import { TextField, type TextFieldProps } from './TextField';

type NotesFieldProps<Values extends FieldValues, Output> = Pick<
  TextFieldProps<Values, Output>,
  'control' | 'name' | 'label' | 'placeholder' | 'autoFocus'
>;

/** The multi-line field of every form, with dictation. */
export function NotesField<Values extends FieldValues, Output>(props: NotesFieldProps<Values, Output>) {
  const { value, onChange } = useController({ control: props.control, name: props.name }).field;
  const { isLocked, runIfUnlocked } = useProGate('dictation');
  const { availability, refreshAvailability } = useSpeechAvailability();
  const { isListening, startDictation, stopDictation } = useDictation({
    text: value,
    onChangeText: onChange,
    onUnavailable: refreshAvailability,
  });
  const toggleDictation = () => (isListening ? stopDictation() : runIfUnlocked(startDictation));

  return (
    <VerticalStack gap="small">
      <TextField
        {...props}
        multiline
        trailing={
          availability === 'available' && (
            <DictationButton isListening={isListening} isLocked={isLocked} onPress={toggleDictation} />
          )
        }
      />
      {isListening && <ListeningIndicator />}
      {availability !== 'available' && !isLocked && (
        <DictationNotice availability={availability} onDownloadRequested={refreshAvailability} />
      )}
    </VerticalStack>
  );
}
