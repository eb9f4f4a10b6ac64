import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { HIDDEN_MONEY_TEXT } from '../../domain/money';
import type { PartTotals } from '../../domain/partTotals';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { createStyles } from '../../theme/createStyles';
import { Icon } from '../Icon';
import { HorizontalStack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Continues the brand header at the top of a `List`, so that the totals scroll away. Opens the statistics. */
export function ProjectTotals({ projectId, totals }: { projectId: string; totals: PartTotals }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { contentPadding } = useLayout();
  const { formatCosts, formatNumber, formatWeight } = useFormatters();
  const tiles = [
    { label: 'Parts', value: formatNumber(totals.partCount) },
    { label: 'Total cost', value: formatCosts(totals.costs) },
    { label: 'Total weight', value: formatWeight(totals.weightGrams) },
  ];
  return (
    <View style={[styles.header, { marginHorizontal: -contentPadding, paddingHorizontal: contentPadding }]}>
      <Touchable
        aria-label={`Statistics. ${tiles.map(({ label, value }) => `${label}: ${value}`).join(', ')}`}
        onPress={() => navigation.navigate('Statistics', { projectId })}
        style={styles.tiles}
      >
        {tiles.map(({ label, value }) => (
          <View key={label} style={styles.tile}>
            <HorizontalStack gap="tiny">
              {value === HIDDEN_MONEY_TEXT && <Icon name="eye-off-outline" size="smallIcon" color="onHeader" />}
              <Text variant="title" color="onHeader" style={styles.value}>
                {value}
              </Text>
            </HorizontalStack>
            <Text variant="caption" color="onHeader">
              {label}
            </Text>
          </View>
        ))}
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  header: { marginTop: -spacing.medium, paddingBottom: spacing.medium, backgroundColor: colors.header },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radii.control,
    backgroundColor: colors.headerContainer,
  },
  value: { flexShrink: 1 },
}));
