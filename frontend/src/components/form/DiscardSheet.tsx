import type { DiscardPrompt } from '../../hooks/useFormController';
import { ConfirmSheet } from '../ConfirmSheet';

export function DiscardSheet({ onDiscard, onKeepEditing }: DiscardPrompt) {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onClose={onKeepEditing}
    />
  );
}
