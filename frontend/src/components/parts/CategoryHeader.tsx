import { View } from 'react-native';

import type { PartSection } from '../../db/partList';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../theme/createStyles';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface CategoryHeaderProps {
  section: PartSection;
  onToggle: () => void;
  onAddPart: () => void;
}

/** A category's heading in the parts list. It collapses the category, or adds the first part to an empty one. */
export function CategoryHeader({
  section: { name, partCount, costs, isCollapsed },
  onToggle,
  onAddPart,
}: CategoryHeaderProps) {
  const styles = useStyles();
  const { formatCosts, formatCount } = useFormatters();
  const isEmpty = partCount === 0;
  const summary = isEmpty
    ? 'No parts yet'
    : joinDetails(formatCount(partCount, 'part'), costs.length > 0 && formatCosts(costs));
  return (
    <Touchable
      aria-label={isEmpty ? `Add a part to ${name}` : `${name}, ${summary}`}
      aria-expanded={isEmpty ? undefined : !isCollapsed}
      onPress={isEmpty ? onAddPart : onToggle}
      style={[styles.header, (isEmpty || isCollapsed) && styles.dividedHeader]}
    >
      <View style={styles.text}>
        <Text variant="section" numberOfLines={2} style={styles.shrinkingText}>
          {name}
        </Text>
        <Text variant="detail" color="onSurfaceVariant" style={styles.shrinkingText}>
          {summary}
        </Text>
      </View>
      {isEmpty ? (
        <Icon name="add-circle-outline" color="primary" />
      ) : (
        <Icon name={isCollapsed ? 'chevron-down' : 'chevron-up'} color="onSurfaceVariant" />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.small, paddingVertical: spacing.tiny },
  dividedHeader: { borderBottomWidth: 1, borderColor: colors.outline },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
  shrinkingText: { flexShrink: 1 },
}));
