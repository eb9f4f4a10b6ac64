import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CompareCaptions, type ComparedPhotos } from '../../components/photos/CompareCaptions';
import { CompareOverlay } from '../../components/photos/CompareOverlay';
import { GalleryScreen } from '../../components/photos/GalleryScreen';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { DeletedState, QueryView } from '../../components/QueryView';
import { Toolbar } from '../../components/Toolbar';
import type { Photo } from '../../domain/records';
import { combineQueries } from '../../hooks/useDatabaseQuery';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/routeTypes';
import { createStyles } from '../../theme/createStyles';

function CompareSideBySide({ firstPhoto, secondPhoto }: ComparedPhotos) {
  const styles = useStyles();
  const photos = [firstPhoto, secondPhoto];
  const paneWidth = useWindowDimensions().width / 2;
  const paneHeight = Math.max(...photos.map(({ width, height }) => (paneWidth * height) / width));
  return (
    <View style={styles.area}>
      <View style={[styles.panes, { height: paneHeight }]}>
        {photos.map(({ id }) => (
          <View key={id} testID="compare-pane" style={styles.pane}>
            <PhotoImage photoId={id} contentFit="contain" />
          </View>
        ))}
      </View>
      <CompareCaptions firstPhoto={firstPhoto} secondPhoto={secondPhoto} />
    </View>
  );
}

function Comparison({ olderPhoto, newerPhoto }: { olderPhoto: Photo; newerPhoto: Photo }) {
  const [isOverlay, setIsOverlay] = useState(true);
  const [isSwapped, setIsSwapped] = useState(false);
  const CompareView = isOverlay ? CompareOverlay : CompareSideBySide;
  return (
    <>
      <CompareView firstPhoto={isSwapped ? newerPhoto : olderPhoto} secondPhoto={isSwapped ? olderPhoto : newerPhoto} />
      <Toolbar
        items={[
          { label: 'Overlay', icon: 'contrast-outline', isActive: isOverlay, onPress: () => setIsOverlay(true) },
          { label: 'Side by side', icon: 'book-outline', isActive: !isOverlay, onPress: () => setIsOverlay(false) },
          { label: 'Swap', icon: 'swap-horizontal', onPress: () => setIsSwapped(!isSwapped) },
        ]}
      />
    </>
  );
}

export function CompareScreen({ route }: ScreenProps<'Compare'>) {
  const [firstId, secondId] = route.params.photoIds;
  const photosQuery = combineQueries(useRecord('photo', firstId), useRecord('photo', secondId));
  return (
    <GalleryScreen title="Compare">
      <QueryView query={photosQuery}>
        {([first, second]) => {
          if (!first || !second) return <DeletedState recordLabel="photo" />;
          const [olderPhoto, newerPhoto] = first.takenAt <= second.takenAt ? [first, second] : [second, first];
          return <Comparison olderPhoto={olderPhoto} newerPhoto={newerPhoto} />;
        }}
      </QueryView>
    </GalleryScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  area: { flex: 1, justifyContent: 'center' },
  panes: { flexShrink: 1, flexDirection: 'row', gap: spacing.tiny },
  pane: { flex: 1 },
}));
