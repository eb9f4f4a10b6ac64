import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAppTheme, type AppTheme } from '../theme/themes';

interface StackProps {
  gap?: keyof AppTheme['spacing'];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Lays its children out in a column. */
export function VerticalStack({ gap = 'medium', style, children }: StackProps) {
  const { spacing } = useAppTheme();
  return <View style={[{ gap: spacing[gap] }, style]}>{children}</View>;
}

/** Lays its children out in a vertically centred row. */
export function HorizontalStack({ gap = 'small', isWrapping, style, children }: StackProps & { isWrapping?: boolean }) {
  return (
    <VerticalStack gap={gap} style={[styles.row, isWrapping && styles.wrapping, style]}>
      {children}
    </VerticalStack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
