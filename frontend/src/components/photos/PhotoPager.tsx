import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { fitSize } from '../../domain/imageGeometry';
import type { Photo } from '../../domain/records';
import { NO_ZOOM, type Zoom } from '../../domain/viewerGeometry';
import { useViewerGestures } from '../../hooks/useViewerGestures';
import { useViewSize } from '../../hooks/useViewSize';
import { createStyles } from '../../theme/createStyles';
import { IconButton } from '../IconButton';
import { PhotoImage } from './PhotoImage';

const PAGE_GAP = 16;

interface PageProps {
  photo: Photo;
  pageIndex: number;
  pageWidth: number;
  isCurrent: boolean;
  isZoomed: boolean;
  position: SharedValue<number>;
  zoom: SharedValue<Zoom>;
}

function Page({ photo, pageIndex, pageWidth, isCurrent, isZoomed, position, zoom }: PageProps) {
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : NO_ZOOM;
    const pageX = (pageIndex - position.get()) * (pageWidth + PAGE_GAP);
    return { transform: [{ translateX: pageX + x }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View
      accessible={isCurrent}
      role="img"
      aria-label={photo.caption ?? 'Photo'}
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, transformStyle]}
    >
      <PhotoImage photoId={photo.id} contentFit="contain" isFullResolution={isCurrent && isZoomed} />
    </Animated.View>
  );
}

interface PhotoPagerProps {
  photos: Photo[];
  currentPhoto: Photo;
  onIndexChange: (index: number) => void;
}

/** Shows one photo to swipe and zoom, with a button for each gesture. Only its neighbours are mounted with it. */
export function PhotoPager({ photos, currentPhoto, onIndexChange }: PhotoPagerProps) {
  const styles = useStyles();
  const index = photos.indexOf(currentPhoto);
  const firstMountedIndex = Math.max(0, index - 1);
  const { size: viewport, onLayout } = useViewSize();
  const { gesture, position, zoom, isZoomed, toggleZoom } = useViewerGestures({
    viewport,
    photoSize: fitSize(currentPhoto, viewport),
    index,
    pageCount: photos.length,
    onIndexChange,
  });
  useEffect(() => zoom.set(NO_ZOOM), [currentPhoto.id, zoom]);

  return (
    <View style={styles.pager}>
      <GestureDetector gesture={gesture}>
        <View testID="photo-pager" collapsable={false} onLayout={onLayout} style={styles.pager}>
          {photos.slice(firstMountedIndex, index + 2).map((photo, offset) => (
            <Page
              key={photo.id}
              photo={photo}
              pageIndex={firstMountedIndex + offset}
              pageWidth={viewport.width}
              isCurrent={photo === currentPhoto}
              isZoomed={isZoomed}
              position={position}
              zoom={zoom}
            />
          ))}
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton
          icon="chevron-back"
          label="Previous photo"
          disabled={index === 0}
          onPress={() => onIndexChange(index - 1)}
        />
        <IconButton
          icon={isZoomed ? 'contract-outline' : 'expand-outline'}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          onPress={toggleZoom}
        />
        <IconButton
          icon="chevron-forward"
          label="Next photo"
          disabled={index === photos.length - 1}
          onPress={() => onIndexChange(index + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  pager: { flex: 1, overflow: 'hidden' },
  controls: {
    position: 'absolute',
    bottom: spacing.small,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.small,
    borderRadius: radii.pill,
    backgroundColor: colors.mediaOverlay,
  },
}));
