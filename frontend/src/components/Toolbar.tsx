import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { useAppTheme } from '../theme/themes';
import { useBottomInset } from './FloatingButton';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ToolbarItem {
  label: string;
  icon: IconName;
  isActive?: boolean;
  disabled?: boolean;
  onPress: () => unknown;
}

const MAX_GARAGE_ITEMS_PER_ROW = 4;
const MAX_LABEL_FONT_SCALE = 1.3;

/** A bottom row of labelled icons, for tabs or tools. In garage mode a long one wraps into rows of three. */
export function Toolbar({ items, role = 'toolbar' }: { items: ToolbarItem[]; role?: 'toolbar' | 'tablist' }) {
  const styles = useStyles();
  const { isGarage } = useAppTheme();
  const isWrapping = isGarage && items.length > MAX_GARAGE_ITEMS_PER_ROW;
  return (
    <View role={role} style={[styles.bar, isWrapping && styles.wrappingBar, { paddingBottom: useBottomInset() }]}>
      {items.map(({ label, icon, isActive, disabled, onPress }) => (
        <Touchable
          key={label}
          role={role === 'tablist' ? 'tab' : 'button'}
          aria-label={label}
          aria-selected={isActive}
          disabled={disabled}
          onPress={() => onPress()}
          style={[styles.item, isWrapping && styles.wrappedItem]}
        >
          <Icon name={icon} size="largeIcon" color={isActive ? 'primary' : 'onSurfaceVariant'} />
          <Text
            variant="tab"
            color={isActive ? 'primary' : 'onSurfaceVariant'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  wrappingBar: { flexWrap: 'wrap' },
  item: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.small - 2,
  },
  wrappedItem: { flexBasis: '33%' },
}));
