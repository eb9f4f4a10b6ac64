import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { createStyles } from '../theme/createStyles';
import { useAppTheme } from '../theme/themes';
import { Button, type ButtonProps } from './Button';
import { useBottomInset } from './FloatingButton';

type BarAction = Omit<ButtonProps, 'style'>;

export interface BottomBarProps extends Pick<ViewProps, 'onLayout'> {
  primaryAction: BarAction;
  secondaryAction?: BarAction;
  /** Outlined icon buttons before the actions. */
  leading?: ReactNode;
}

/** The actions of a detail screen or form, within reach of a thumb. */
export function BottomBar({ primaryAction, secondaryAction, leading, onLayout }: BottomBarProps) {
  const styles = useStyles();
  const { spacing } = useAppTheme();
  const { contentPadding } = useLayout();
  const paddingBottom = useBottomInset() + spacing.medium;
  return (
    <View onLayout={onLayout} style={[styles.bar, { paddingHorizontal: contentPadding, paddingBottom }]}>
      {leading}
      {secondaryAction && <Button variant="secondary" {...secondaryAction} style={styles.shrinkingButton} />}
      <Button {...primaryAction} style={secondaryAction ? styles.pairedButton : styles.shrinkingButton} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    gap: spacing.small,
    paddingTop: spacing.medium,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  shrinkingButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.small },
  pairedButton: { flexGrow: 1, maxWidth: '60%' },
}));
