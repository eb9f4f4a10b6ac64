import { FlashList, type FlashListProps } from '@shopify/flash-list';

import { useLayout } from '../hooks/useLayout';
import { useAppTheme } from '../theme/themes';
import { useBottomInset } from './FloatingButton';

/** FlashList anchors the first visible row by default, which would scroll past new and filtered-in rows. */
const NO_SCROLL_ANCHOR = { disabled: true };

/** A screen's virtualized list. Its last row scrolls clear of the floating button. */
export function List<Item>(listProps: FlashListProps<Item>) {
  const { sizes, spacing } = useAppTheme();
  const { contentPadding } = useLayout();
  const paddingBottom = useBottomInset() + sizes.touchTarget + spacing.large + spacing.huge;
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      onEndReachedThreshold={1}
      contentContainerStyle={{ paddingHorizontal: contentPadding, paddingTop: spacing.medium, paddingBottom }}
      {...listProps}
    />
  );
}
