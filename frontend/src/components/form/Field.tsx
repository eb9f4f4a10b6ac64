import { Children, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { createStyles } from '../../theme/createStyles';
import { Text } from '../Text';

interface FieldProps {
  ref?: Ref<View>;
  label: string;
  error?: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  children: ReactNode;
}

/** A control with its label above it and its error or hint below. */
export function Field({ ref, label, error, hint, children }: FieldProps) {
  const styles = useStyles();
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="detail" color="error">
          {error}
        </Text>
      ) : null}
      {!error && hint ? (
        <Text variant="detail" color="onSurfaceVariant">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** Fields side by side, with widths in the ratio of `weights`, or stacked in a single-column layout. */
export function FieldRow({ weights = [], children }: { weights?: number[]; children: ReactNode }) {
  const styles = useStyles();
  const { isSingleColumn } = useLayout();
  return (
    <View style={isSingleColumn ? styles.column : styles.row}>
      {Children.map(children, (child, index) => (
        <View style={!isSingleColumn && { flex: weights[index] ?? 1 }}>{child}</View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  field: { gap: spacing.tiny + 2 },
  row: { flexDirection: 'row', gap: spacing.small },
  column: { gap: spacing.medium },
}));
