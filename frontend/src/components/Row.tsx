import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import type { Tone } from '../theme/palettes';
import { Icon, type IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'onLongPress' | 'disabled' | 'testID'
> {
  title: ReactNode;
  subtitle?: ReactNode;
  /** A third line, under the subtitle. */
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon square. */
  leading?: ReactNode;
  /** Text at the end of the row. */
  value?: string;
  /** Replaces the chevron that a pressable row has by default. Null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

/** A row of a card, list or sheet. It is a button when it has `onPress`. */
export function Row({
  title,
  subtitle,
  caption,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  ...touchableProps
}: RowProps) {
  const styles = useStyles();
  const content = (
    <>
      {leading ?? (icon && <IconSquare icon={icon} tone={tone} />)}
      <View style={styles.text}>
        <Text variant="row" color={tone === 'error' ? 'error' : 'onSurface'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="onSurfaceVariant" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {caption ? (
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
            {caption}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="label" color="onSurfaceVariant" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing === undefined && onPress ? <Icon name="chevron-forward" color="onSurfaceVariant" /> : trailing}
    </>
  );
  if (!onPress)
    return (
      <View testID={touchableProps.testID} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

/** A labelled value on a detail screen. The value is shown whole and can be copied. */
export function DetailRow({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconSquare icon={icon} />
      <View style={styles.detail}>
        <Text color="onSurfaceVariant">{label}</Text>
        <Text variant="row" selectable style={styles.detailValue}>
          {value}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: sizes.touchTarget + spacing.small,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small + 2,
  },
  text: { flex: 1, gap: 2 },
  value: { maxWidth: '45%', textAlign: 'right' },
  detail: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.medium,
  },
  detailValue: { maxWidth: '100%' },
}));
