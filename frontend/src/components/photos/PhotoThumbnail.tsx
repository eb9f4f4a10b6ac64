import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { Icon, type IconName } from '../Icon';
import { ThumbnailImage } from './PhotoImage';

interface PhotoThumbnailProps {
  photoId: string | null;
  /** Shown when `photoId` is null. */
  icon?: IconName;
  /** Overrides the size, which by default suits the start of a row. */
  style?: StyleProp<ViewStyle>;
}

export function PhotoThumbnail({ photoId, icon = 'image-outline', style }: PhotoThumbnailProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      {photoId ? <ThumbnailImage photoId={photoId} /> : <Icon name={icon} color="primary" />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  frame: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.primaryContainer,
    overflow: 'hidden',
  },
}));
