import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { Icon } from '../Icon';
import { IconSquare } from '../IconSquare';
import { Touchable } from '../Touchable';

interface DictationButtonProps {
  isListening: boolean;
  isLocked: boolean;
  onPress: () => void;
}

export function DictationButton({ isListening, isLocked, onPress }: DictationButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={isListening ? 'Stop dictation' : 'Dictate'}
      accessibilityHint={isLocked ? 'Needs Pro' : undefined}
      onPress={onPress}
      style={styles.button}
    >
      <IconSquare icon={isListening ? 'stop' : 'mic'} tone={isListening ? 'solid' : 'primary'} />
      {isLocked && (
        <View style={styles.lock}>
          <Icon name="lock-closed" size="smallIcon" color="onSurfaceVariant" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  button: { alignSelf: 'flex-end', alignItems: 'center', justifyContent: 'center', margin: spacing.tiny },
  lock: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
