import { useWindowDimensions, View } from 'react-native';

import { getTallestHeight } from '../../domain/imageGeometry';
import type { Photo } from '../../domain/records';
import { createStyles } from '../../theme/createStyles';
import { CompareCaptions, type ComparedPhotos } from './CompareCaptions';
import { PhotoImage } from './PhotoImage';

/** `photos` whole and next to each other, above their captions. */
function PhotoPanes({ photos }: { photos: Photo[] }) {
  const styles = useStyles();
  const paneWidth = useWindowDimensions().width / photos.length;
  return (
    <>
      <View style={[styles.panes, { height: getTallestHeight(photos, paneWidth) }]}>
        {photos.map(({ id }) => (
          <View key={id} testID="compare-pane" style={styles.pane}>
            <PhotoImage photoId={id} contentFit="contain" />
          </View>
        ))}
      </View>
      <CompareCaptions photos={photos} />
    </>
  );
}

export function CompareSideBySide({ firstPhoto, secondPhoto }: ComparedPhotos) {
  const styles = useStyles();
  return (
    <View style={styles.content}>
      <PhotoPanes photos={[firstPhoto, secondPhoto]} />
    </View>
  );
}

/** One photo above the other, which on an upright phone shows landscape photos twice as wide. */
export function CompareStacked({ firstPhoto, secondPhoto }: ComparedPhotos) {
  const styles = useStyles();
  return (
    <View style={styles.content}>
      <PhotoPanes photos={[firstPhoto]} />
      <PhotoPanes photos={[secondPhoto]} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flex: 1, justifyContent: 'center' },
  panes: { flexShrink: 1, flexDirection: 'row', gap: spacing.tiny },
  pane: { flex: 1 },
}));
