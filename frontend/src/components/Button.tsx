import type { StyleProp, ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { createStyles } from '../theme/createStyles';
import type { ColorName } from '../theme/palettes';
import { useAppTheme } from '../theme/themes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'link';

/** A labelled action, as the components that render their own button take it. */
export interface ButtonAction {
  label: string;
  icon?: IconName;
  onPress: () => unknown;
}

export interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  /** Overrides `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  disabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'onSurface',
  destructive: 'onError',
  link: 'primary',
};

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  accessibilityLabel = label,
  disabled,
  isBusy,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors, sizes } = useAppTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator size={sizes.icon} color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} color={variant === 'secondary' ? 'primary' : color} />}
      <Text variant={variant === 'link' ? 'label' : 'row'} color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.tiny,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  destructive: { backgroundColor: colors.error },
  link: { paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
