import type { FlashListProps } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { groupByKey, splitIntoBatches } from '../../domain/collections';
import { getPhotoDate } from '../../domain/photos';
import type { Photo } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { useTileLayout } from '../../hooks/useTileLayout';
import { createStyles } from '../../theme/createStyles';
import { List } from '../List';
import { SectionHeader } from '../SectionHeader';
import { SelectionMark } from '../SelectionMark';
import { Touchable } from '../Touchable';
import { ThumbnailImage } from './PhotoImage';

/** `month` is `YYYY-MM`. */
type GridItem = { kind: 'header'; key: string; month: string } | { kind: 'row'; key: string; photos: Photo[] };

export interface PhotoGridProps extends Pick<
  FlashListProps<GridItem>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'onEndReached'
> {
  photos: Photo[];
  /** Makes the tiles checkboxes when not null. */
  selectedIds: string[] | null;
  onPress: (photoId: string) => void;
  onLongPress?: (photoId: string) => void;
}

function createGridItems(photos: Photo[], columnCount: number): GridItem[] {
  const photosByMonth = groupByKey(photos, (photo) => getPhotoDate(photo).slice(0, 'YYYY-MM'.length));
  return [...photosByMonth].flatMap(([month, monthPhotos]): GridItem[] => [
    { kind: 'header', key: month, month },
    ...splitIntoBatches(monthPhotos, columnCount).map((rowPhotos, rowIndex): GridItem => ({
      kind: 'row',
      key: `${month}/${rowIndex}`,
      photos: rowPhotos,
    })),
  ]);
}

/** Thumbnails under the month in which they were taken. */
export function PhotoGrid({ photos, selectedIds, onPress, onLongPress, ...listProps }: PhotoGridProps) {
  const styles = useStyles();
  const { formatDate, formatMonth } = useFormatters();
  const { columnCount, tileSize } = useTileLayout();
  const items = useMemo(() => createGridItems(photos, columnCount), [photos, columnCount]);

  function renderTile(photo: Photo, columnIndex: number) {
    const isSelected = selectedIds?.includes(photo.id);
    return (
      <Touchable
        key={columnIndex}
        testID="photo-tile"
        role={selectedIds ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={`${photo.caption ?? 'Photo'}, ${formatDate(getPhotoDate(photo))}`}
        onPress={() => onPress(photo.id)}
        onLongPress={onLongPress && (() => onLongPress(photo.id))}
        style={[styles.tile, { width: tileSize, height: tileSize }]}
      >
        <ThumbnailImage photoId={photo.id} />
        {isSelected && <View style={styles.selectionFrame} />}
        {isSelected !== undefined && (
          <View style={styles.selectionMark}>
            <SelectionMark isSelected={isSelected} />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <List
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={({ item }) =>
        item.kind === 'header' ? (
          <SectionHeader title={formatMonth(`${item.month}-01`)} />
        ) : (
          <View style={styles.row}>{item.photos.map(renderTile)}</View>
        )
      }
      {...listProps}
    />
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.small, paddingBottom: spacing.small },
  tile: { borderRadius: radii.control, backgroundColor: colors.surfaceVariant, overflow: 'hidden' },
  selectionFrame: {
    ...StyleSheet.absoluteFill,
    borderWidth: 3,
    borderRadius: radii.control,
    borderColor: colors.primary,
  },
  selectionMark: {
    position: 'absolute',
    top: spacing.small,
    right: spacing.small,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
