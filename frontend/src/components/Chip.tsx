import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { createStyles } from '../theme/createStyles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** A `radio` is one choice of several, a `checkbox` toggles, and a `button` runs an action. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  accessibilityLabel?: string;
  onPress: () => unknown;
}

export function Chip({
  label,
  icon,
  role = 'radio',
  isSelected = false,
  accessibilityLabel = label,
  onPress,
}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon name={icon} size="smallIcon" color={isSelected ? 'onPrimary' : 'primary'} />}
        <Text variant="label" color={isSelected ? 'onPrimary' : 'onSurface'} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips on one line that scrolls to the screen's edges. Its parent has the screen's content padding. */
export function ChipScroller({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { contentPadding } = useLayout();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, { marginHorizontal: -contentPadding }]}
      contentContainerStyle={[styles.line, { paddingHorizontal: contentPadding }]}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto as many lines as they need. */
export function ChipGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.line, styles.wrapped]}>{children}</View>;
}

const MAX_CHIP_WIDTH = 280;

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  target: { justifyContent: 'center', maxWidth: MAX_CHIP_WIDTH },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.medium + 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedPill: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0 },
  line: { flexDirection: 'row', columnGap: spacing.small },
  wrapped: { flexWrap: 'wrap' },
}));
