import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { findExceededLimit } from '../../domain/tierLimits';
import { describeUsage } from '../../domain/tierText';
import { useFormatters } from '../../hooks/useFormatters';
import { useTierUsage } from '../../hooks/useTierUsage';
import { createStyles } from '../../theme/createStyles';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The free tier's house message, with its usage. It renders nothing on Pro. */
export function FreeTierBanner() {
  const styles = useStyles();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const usage = useTierUsage();
  if (!usage) return null;
  return (
    <Touchable style={styles.banner} onPress={() => navigation.navigate('Pro', {})}>
      <View style={styles.text}>
        <Text variant="label">{describeUsage(usage, formatters)}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {findExceededLimit(usage) ? 'Over the free limit. You can edit, but not add.' : 'Free plan'}
        </Text>
      </View>
      <Text variant="label" color="primary">
        See Pro
      </Text>
      <Icon name="chevron-forward" size="smallIcon" color="primary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    marginTop: spacing.medium,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  text: { flex: 1 },
}));
