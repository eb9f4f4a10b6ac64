import { Button } from './Button';
import { Sheet, SheetBody, SheetSection } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <SheetBody>
        <Text color="onSurfaceVariant">{message}</Text>
      </SheetBody>
      <SheetSection>
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          onPress={() => {
            onClose();
            onConfirm();
          }}
        />
        <Button variant="secondary" label={cancelLabel} onPress={onClose} />
      </SheetSection>
    </Sheet>
  );
}
