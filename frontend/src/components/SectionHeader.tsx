import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { Button, type ButtonAction } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  caption?: string;
  action?: ButtonAction & { accessibilityLabel?: string };
}

export function SectionHeader({ title, caption, action }: SectionHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="section" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {caption ? (
        <Text variant="detail" color="onSurfaceVariant">
          {caption}
        </Text>
      ) : null}
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: sizes.touchTarget,
    marginTop: spacing.tiny,
  },
  title: { flex: 1 },
}));
