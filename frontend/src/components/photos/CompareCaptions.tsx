import { View, type TextStyle } from 'react-native';

import { getPhotoDate } from '../../domain/photos';
import type { Photo } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../theme/createStyles';
import { Text } from '../Text';

export interface ComparedPhotos {
  firstPhoto: Photo;
  secondPhoto: Photo;
}

function CompareCaption({ photo, textAlign }: { photo: Photo } & Pick<TextStyle, 'textAlign'>) {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  return (
    <View testID="compare-caption" style={styles.caption}>
      <Text variant="row" style={{ textAlign }}>
        {formatDate(getPhotoDate(photo))}
      </Text>
      {photo.caption !== null && (
        <Text variant="detail" color="onSurfaceVariant" numberOfLines={2} style={{ textAlign }}>
          {photo.caption}
        </Text>
      )}
    </View>
  );
}

/** The date and caption of each photo, under its side of the picture. */
export function CompareCaptions({ firstPhoto, secondPhoto }: ComparedPhotos) {
  const styles = useStyles();
  return (
    <View style={styles.captions}>
      <CompareCaption photo={firstPhoto} textAlign="left" />
      <CompareCaption photo={secondPhoto} textAlign="right" />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  captions: {
    flexDirection: 'row',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
  },
  caption: { flex: 1 },
}));
