import { useNavigation } from '@react-navigation/native';
import type { FlashListProps } from '@shopify/flash-list';
import { View } from 'react-native';

import type { ListedFolder } from '../../db/photoFolders';
import { groupByKey, splitIntoBatches } from '../../domain/collections';
import { formatFolderName, type FolderSummary } from '../../domain/photoFolders';
import { useFormatters } from '../../hooks/useFormatters';
import { useTileLayout } from '../../hooks/useTileLayout';
import { createStyles } from '../../theme/createStyles';
import { List } from '../List';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PhotoBadge } from './PhotoBadge';
import { PhotoThumbnail } from './PhotoThumbnail';

type GridItem =
  { kind: 'header'; key: string; firstFolder: ListedFolder } | { kind: 'row'; key: string; folders: ListedFolder[] };

interface FolderGridProps extends Pick<
  FlashListProps<GridItem>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'onEndReached'
> {
  projectId: string;
  folders: ListedFolder[];
  /** Set when `folders` holds one row per group. A group with more folders then links to them all. */
  isAbridged?: boolean;
}

function createGridItems(folders: ListedFolder[], columnCount: number): GridItem[] {
  return [...groupByKey(folders, (folder) => folder.groupId)].flatMap(([groupId, groupFolders]) => [
    ...groupFolders.slice(0, 1).map((firstFolder): GridItem => ({ kind: 'header', key: groupId, firstFolder })),
    ...splitIntoBatches(groupFolders, columnCount).map((rowFolders, rowIndex): GridItem => ({
      kind: 'row',
      key: `${groupId}/${rowIndex}`,
      folders: rowFolders,
    })),
  ]);
}

function FolderTile({ folder, size, onPress }: { folder: FolderSummary; size: number; onPress: () => void }) {
  const styles = useStyles();
  const { formatCount, formatNumber } = useFormatters();
  return (
    <Touchable
      testID="folder-tile"
      aria-label={`${formatFolderName(folder)}, ${formatCount(folder.photoCount, 'photo')}`}
      onPress={onPress}
      style={{ width: size }}
    >
      <View style={styles.cover}>
        <PhotoThumbnail photoId={folder.coverPhotoId} icon="folder-outline" style={styles.thumbnail} />
        <PhotoBadge label={formatNumber(folder.photoCount)} />
      </View>
      <Text variant="label" numberOfLines={2}>
        {folder.name}
      </Text>
      {folder.qualifier !== null && (
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
          {folder.qualifier}
        </Text>
      )}
    </Touchable>
  );
}

/** Folder tiles under the names of their groups. */
export function FolderGrid({ projectId, folders, isAbridged, ...listProps }: FolderGridProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { columnCount, tileSize } = useTileLayout();

  function renderHeader({ groupId, groupName, groupFolderCount }: ListedFolder) {
    const label = `See all ${formatNumber(groupFolderCount)}`;
    const action = {
      label,
      accessibilityLabel: `${label} in ${groupName}`,
      onPress: () => navigation.navigate('FolderGroup', { projectId, groupId }),
    };
    return (
      <SectionHeader title={groupName} action={isAbridged && groupFolderCount > columnCount ? action : undefined} />
    );
  }

  function renderItem({ item }: { item: GridItem }) {
    if (item.kind === 'header') return renderHeader(item.firstFolder);
    return (
      <View style={styles.row}>
        {item.folders.map((folder, columnIndex) => (
          <FolderTile
            key={columnIndex}
            folder={folder}
            size={tileSize}
            onPress={() => navigation.navigate('PhotoFolder', { projectId, folderId: folder.id })}
          />
        ))}
      </View>
    );
  }

  return (
    <List
      data={createGridItems(folders, columnCount)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={renderItem}
      {...listProps}
    />
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.small, paddingBottom: spacing.small },
  cover: { aspectRatio: 7 / 6, marginBottom: spacing.tiny },
  thumbnail: { width: '100%', height: '100%', borderRadius: radii.control },
}));
