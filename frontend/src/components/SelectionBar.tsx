import { View } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { createStyles } from '../theme/createStyles';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { HorizontalStack } from './Stack';
import { Text } from './Text';
import { Toolbar, type ToolbarItem } from './Toolbar';

interface SelectionBarProps {
  selectedCount: number;
  actions: ToolbarItem[];
  onSelectAll?: () => unknown;
  onEndSelection: () => void;
}

/** Replaces a list's floating button in selection mode. Its actions are disabled while nothing is selected. */
export function SelectionBar({ selectedCount, actions, onSelectAll, onEndSelection }: SelectionBarProps) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  return (
    <View>
      <HorizontalStack gap="tiny" style={styles.summary}>
        <IconButton icon="close" label="End selection" onPress={onEndSelection} />
        <Text variant="row" aria-live="polite" style={styles.count}>{`${formatNumber(selectedCount)} selected`}</Text>
        {onSelectAll && <Button variant="link" label="Select all" onPress={onSelectAll} />}
      </HorizontalStack>
      <Toolbar items={actions.map((action) => ({ ...action, disabled: action.disabled || selectedCount === 0 }))} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  summary: { paddingLeft: spacing.tiny, paddingRight: spacing.large, backgroundColor: colors.primaryContainer },
  count: { flex: 1 },
}));
