import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import type { ColorName } from '../../theme/palettes';
import { useAppTheme } from '../../theme/themes';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { HorizontalStack, VerticalStack } from '../Stack';
import { Text } from '../Text';

export interface Bar {
  label: string;
  value: number;
  valueText: string;
  color?: ColorName;
}

/** A titled card of horizontal bars. Bars of zero are omitted, and so is a chart without bars. */
export function BarChart({ title, bars }: { title: string; bars: Bar[] }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const visibleBars = bars.filter((bar) => bar.value > 0);
  const maxValue = Math.max(...visibleBars.map((bar) => bar.value));
  if (visibleBars.length === 0) return null;
  return (
    <View>
      <SectionHeader title={title} />
      <Card isPadded>
        {visibleBars.map(({ label, value, valueText, color = 'primary' }, index) => (
          <VerticalStack key={index} gap="tiny">
            <HorizontalStack>
              <Text numberOfLines={1} style={styles.label}>
                {label}
              </Text>
              <Text variant="row">{valueText}</Text>
            </HorizontalStack>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${(100 * value) / maxValue}%`, backgroundColor: colors[color] }]} />
            </View>
          </VerticalStack>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  label: { flex: 1 },
  track: { borderRadius: radii.pill, backgroundColor: colors.surfaceVariant },
  bar: { height: spacing.small, minWidth: spacing.small, borderRadius: radii.pill },
}));
