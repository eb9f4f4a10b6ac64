import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { TONES, type Tone } from '../theme/palettes';
import { useAppTheme } from '../theme/themes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A status pill, led by a dot or by `icon`. */
export function Badge({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { content, container } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      {icon ? (
        <Icon name={icon} size="smallIcon" color={content} />
      ) : (
        <View style={[styles.dot, { backgroundColor: colors[content] }]} />
      )}
      <Text variant="badge" color={content}>
        {label}
      </Text>
    </View>
  );
}

/** A neutral fact on a card, such as a count. */
export function Tag({ label, icon }: { label: string; icon?: IconName }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles.tag]}>
      {icon && <Icon name={icon} size="smallIcon" color="onSurfaceVariant" />}
      <Text variant="badge" color="onSurfaceVariant" numberOfLines={1} style={styles.tagLabel}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny - 1,
    borderRadius: radii.pill,
  },
  dot: { width: sizes.smallIcon / 2 - 1, aspectRatio: 1, borderRadius: radii.pill },
  tag: { maxWidth: '100%', borderRadius: radii.tag, backgroundColor: colors.surfaceVariant },
  tagLabel: { flexShrink: 1 },
}));
