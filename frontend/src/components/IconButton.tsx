import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import type { ColorName } from '../theme/palettes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers in place of the icon. */
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  isOutlined?: boolean;
  /** Shown on the corner when above 0. */
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, isOutlined, badgeCount = 0, disabled }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, isOutlined && styles.outlined]}
    >
      <Icon name={icon} color={color} size={isOutlined ? 'icon' : 'largeIcon'} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="badge" color="onPrimary">
            {badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  outlined: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
  badge: {
    position: 'absolute',
    top: -spacing.tiny,
    right: -spacing.tiny,
    minWidth: sizes.icon,
    minHeight: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
