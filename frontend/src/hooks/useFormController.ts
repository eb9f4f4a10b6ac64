import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { ActionResult } from './useDatabaseAction';
import { useExclusiveRunner } from './useExclusiveRunner';
import { useServices } from './useServices';

export interface DiscardPrompt {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export interface FormController<Output> {
  /**
   * Validates the form, runs `save`, and on success calls `onSaved`, which defaults to closing the form.
   * It ignores calls made while saving or closing, so a double tap saves once.
   */
  submitForm: <Value>(
    save: (output: Output) => Promise<ActionResult<Value>>,
    onSaved?: (value: Value) => void,
  ) => Promise<void>;
  /** Leaves the form without the discard prompt. `navigate` defaults to going back. */
  closeForm: (navigate?: () => void) => void;
  /** Set while the builder is asked whether to discard their edits. */
  discardPrompt: DiscardPrompt | null;
}

/** The submit and leave behaviour of a full-screen form. */
export function useFormController<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onDiscard?: () => void,
): FormController<Output> {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { isDirty } = useFormState({ control: form.control });
  const runExclusively = useExclusiveRunner();
  const isClosingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isClosingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function closeForm(navigate = () => navigation.goBack()) {
    isClosingRef.current = true;
    Keyboard.dismiss();
    navigate();
  }

  const submitForm: FormController<Output>['submitForm'] = async (save, onSaved = () => closeForm()) => {
    if (isClosingRef.current) return;
    const validateAndSave = form.handleSubmit(async (output) => {
      const result = await save(output);
      if (!result.ok) return;
      haptics.signalSuccess();
      onSaved(result.value);
    }, haptics.signalError);
    await runExclusively(validateAndSave);
  };

  const discardPrompt = blockedAction && {
    onDiscard() {
      setBlockedAction(null);
      onDiscard?.();
      closeForm(() => navigation.dispatch(blockedAction));
    },
    onKeepEditing: () => setBlockedAction(null),
  };

  return { submitForm, closeForm, discardPrompt };
}
