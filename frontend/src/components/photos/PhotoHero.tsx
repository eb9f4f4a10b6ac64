import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { PhotoPage } from '../../db/photoLists';
import type { Photo } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { createStyles } from '../../theme/createStyles';
import { IconButton } from '../IconButton';
import { HorizontalStack, VerticalStack } from '../Stack';
import { Touchable } from '../Touchable';
import { PhotoBadge } from './PhotoBadge';
import { PhotoImage, ThumbnailImage } from './PhotoImage';

export const HERO_ASPECT_RATIO = 1.8;

/** The photos at the top of a detail screen: one large, with the others as thumbnails below it. */
export function PhotoHero({
  page: { photos, totalCount },
  onEndReached,
}: {
  page: PhotoPage;
  onEndReached: () => void;
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { contentWidth: width } = useLayout();
  const pagerRef = useRef<FlatList<Photo>>(null);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const currentIndex = Math.max(0, Math.min(scrolledIndex, photos.length - 1));
  if (!photos[0]) return null;
  const { projectId, folderId } = photos[0];

  return (
    <VerticalStack gap="small" style={styles.hero}>
      <View style={styles.frame}>
        <FlatList
          ref={pagerRef}
          horizontal
          pagingEnabled
          data={photos}
          initialNumToRender={1}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
          onScroll={(event) => setScrolledIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
          onEndReached={onEndReached}
          renderItem={({ item, index }) => (
            <Touchable
              aria-label={`Open photo ${index + 1} of ${totalCount}`}
              onPress={() => navigation.navigate('PhotoViewer', { photoId: item.id, folderId })}
              style={{ width, height: width / HERO_ASPECT_RATIO }}
            >
              <PhotoImage photoId={item.id} contentFit="cover" />
            </Touchable>
          )}
        />
        <PhotoBadge label={`${formatNumber(currentIndex + 1)} / ${formatNumber(totalCount)}`} />
      </View>
      {totalCount > 1 && (
        <HorizontalStack>
          <FlatList
            horizontal
            data={photos}
            windowSize={3}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.strip}
            onEndReached={onEndReached}
            renderItem={({ item, index }) => (
              <Touchable
                aria-label={`Show photo ${index + 1}`}
                aria-selected={index === currentIndex}
                onPress={() => pagerRef.current?.scrollToIndex({ index, animated: false })}
                style={styles.thumbnail}
              >
                <ThumbnailImage photoId={item.id} />
                {index === currentIndex && <View style={styles.currentFrame} />}
              </Touchable>
            )}
          />
          <IconButton
            icon="grid-outline"
            label="Open photo folder"
            color="primary"
            isOutlined
            onPress={() => navigation.navigate('PhotoFolder', { projectId, folderId })}
          />
        </HorizontalStack>
      )}
    </VerticalStack>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  hero: { marginBottom: spacing.medium },
  frame: { borderRadius: radii.hero, backgroundColor: colors.surfaceVariant, overflow: 'hidden' },
  strip: { gap: spacing.small },
  thumbnail: { width: sizes.touchTarget + spacing.large, borderRadius: radii.thumbnail, overflow: 'hidden' },
  currentFrame: {
    ...StyleSheet.absoluteFill,
    borderWidth: 3,
    borderRadius: radii.thumbnail,
    borderColor: colors.primary,
  },
}));
