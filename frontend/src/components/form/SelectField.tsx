import { useContext, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Keyboard, type View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { ScrollToFieldContext } from './FormScreen';
import { InputFrame } from './Input';

interface SelectFieldProps {
  /** The `field.ref` of react-hook-form, which "focuses" the first invalid field. */
  ref?: Ref<{ focus: () => void }>;
  label: string;
  valueText: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  error?: string;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
  /** Renders the picker while it is open. */
  renderPicker: (closePicker: () => void) => ReactNode;
}

/** A field that opens a picker. */
export function SelectField({
  ref,
  label,
  valueText,
  placeholder = 'Choose',
  icon = 'chevron-down',
  error,
  onClear,
  renderPicker,
}: SelectFieldProps) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const fieldRef = useRef<View>(null);
  const scrollToField = useContext(ScrollToFieldContext);
  useImperativeHandle(ref, () => ({ focus: () => scrollToField?.(fieldRef.current) }), [scrollToField]);
  const clearValue = valueText ? onClear : undefined;

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <Field ref={fieldRef} label={label} error={error}>
      <InputFrame isFocused={isOpen} hasError={Boolean(error)}>
        <Touchable
          aria-label={`${label}: ${valueText || placeholder}`}
          onPress={openPicker}
          style={[styles.button, clearValue && styles.buttonBeforeClear]}
        >
          <Text color={valueText ? 'onSurface' : 'onSurfaceVariant'} numberOfLines={1} style={styles.value}>
            {valueText || placeholder}
          </Text>
          {!clearValue && <Icon name={icon} color="onSurfaceVariant" />}
        </Touchable>
        {clearValue && (
          <IconButton
            icon="close-circle"
            label={`Clear ${label.toLowerCase()}`}
            color="onSurfaceVariant"
            onPress={clearValue}
          />
        )}
      </InputFrame>
      {isOpen && renderPicker(() => setIsOpen(false))}
    </Field>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.tiny, paddingHorizontal: spacing.medium },
  buttonBeforeClear: { paddingRight: 0 },
  value: { flex: 1 },
}));
