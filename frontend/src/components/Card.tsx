import { Children, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../theme/createStyles';

interface CardProps {
  /** Adds padding and a gap between the children. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ isPadded, style, children }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]}>{children}</View>;
}

/** A card with a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divider}>{row}</View>
      ))}
    </Card>
  );
}

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card in a virtualized list, where the rows cannot share a parent view. */
export function CardSegment({
  isFirst,
  isLast,
  hasDivider = true,
  children,
}: RowPosition & { hasDivider?: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        (isFirst || hasDivider) && styles.divider,
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
      ]}
    >
      {children}
    </View>
  );
}

export function getRowPosition(index: number, rowCount: number): RowPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

/** Returns a row's position within its run of consecutive `items` that share a group key. */
export function getGroupedRowPosition<Item>(
  items: Item[],
  index: number,
  getGroupKey: (item: Item) => unknown,
): RowPosition {
  const [previousKey, key, nextKey] = [items[index - 1], items[index], items[index + 1]].map(
    (item) => item && getGroupKey(item),
  );
  return { isFirst: previousKey !== key, isLast: nextKey !== key };
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.large, gap: spacing.medium },
  divider: { borderTopWidth: 1, borderColor: colors.outline },
  segment: {
    backgroundColor: colors.surface,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
  firstSegment: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastSegment: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
