import { View } from 'react-native';

import { getPhotoDate } from '../../domain/photos';
import type { Photo } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../theme/createStyles';
import { Text } from '../Text';

export interface ComparedPhotos {
  firstPhoto: Photo;
  secondPhoto: Photo;
}

/** The date and caption of one or two photos, each under its side of the picture. */
export function CompareCaptions({ photos }: { photos: Photo[] }) {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  return (
    <View style={styles.captions}>
      {photos.map((photo, index) => (
        <View key={photo.id} testID="compare-caption" style={styles.caption}>
          <Text variant="row" style={index > 0 && styles.rightText}>
            {formatDate(getPhotoDate(photo))}
          </Text>
          {photo.caption !== null && (
            <Text variant="detail" color="onSurfaceVariant" numberOfLines={2} style={index > 0 && styles.rightText}>
              {photo.caption}
            </Text>
          )}
        </View>
      ))}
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
  rightText: { textAlign: 'right' },
}));
