import { useAppTheme } from '../theme/themes';
import { useLayout } from './useLayout';

const TARGET_TILE_SIZE = 120;
/** Leaves room for a folder's name in large text. */
const TARGET_LARGE_TILE_SIZE = 170;

/** The columns of a grid of square tiles that spans the content width. */
export function useTileLayout(): { columnCount: number; tileSize: number } {
  const { spacing } = useAppTheme();
  const { contentWidth, isSingleColumn } = useLayout();
  const columnCount = Math.max(
    2,
    Math.round(contentWidth / (isSingleColumn ? TARGET_LARGE_TILE_SIZE : TARGET_TILE_SIZE)),
  );
  return { columnCount, tileSize: (contentWidth - spacing.small * (columnCount - 1)) / columnCount };
}
