import { useWindowDimensions } from 'react-native';

import { useAppTheme } from '../theme/themes';

/** Below this width per unit of font scale, side-by-side fields no longer fit their text. */
const MIN_MULTI_COLUMN_WIDTH = 340;

export interface Layout {
  /** The horizontal screen padding. On a tablet it centres the content at its maximum width. */
  contentPadding: number;
  contentWidth: number;
  /** True in garage mode, on the narrowest phones and with large system text. */
  isSingleColumn: boolean;
  /** True in garage mode on the narrowest phones, where a row cannot fit text between two other elements. */
  isCompact: boolean;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const { sizes, spacing, isGarage } = useAppTheme();
  const contentPadding = Math.max(spacing.large, (width - sizes.maxContentWidth) / 2);
  const isNarrow = width / fontScale < MIN_MULTI_COLUMN_WIDTH;
  return {
    contentPadding,
    contentWidth: width - 2 * contentPadding,
    isSingleColumn: isGarage || isNarrow,
    isCompact: isGarage && isNarrow,
  };
}
