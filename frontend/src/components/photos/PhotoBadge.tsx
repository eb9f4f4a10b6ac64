import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** A photo count in the bottom right corner of a picture. */
export function PhotoBadge({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Icon name="camera" size="smallIcon" color="onMedia" />
      <Text variant="badge" color="onMedia">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  badge: {
    position: 'absolute',
    right: spacing.small,
    bottom: spacing.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.mediaOverlay,
    pointerEvents: 'none',
  },
}));
