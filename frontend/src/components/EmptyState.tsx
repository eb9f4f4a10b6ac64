import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonAction;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size="heroIcon" color="primary" />
      </View>
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="onSurfaceVariant" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingVertical: 2 * spacing.huge,
  },
  iconCircle: {
    padding: spacing.huge,
    marginBottom: spacing.small,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  text: { maxWidth: sizes.maxContentWidth / 2, textAlign: 'center' },
  action: { marginTop: spacing.medium, paddingHorizontal: spacing.huge },
}));
