import type { ReactNode } from 'react';

import { createStyles } from '../theme/createStyles';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { HorizontalStack } from './Stack';
import { Text } from './Text';

/** One figure on a detail screen. `value` is text, or an element such as `MoneyText`. */
export function StatTile({ icon, label, value }: { icon: IconName; label: string; value: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.tile}>
      <Icon name={icon} color="primary" />
      {typeof value === 'string' ? <Text variant="row">{value}</Text> : value}
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
    </Card>
  );
}

export function StatTileGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <HorizontalStack isWrapping style={styles.group}>
      {children}
    </HorizontalStack>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  group: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.medium,
    paddingHorizontal: spacing.small,
  },
}));
