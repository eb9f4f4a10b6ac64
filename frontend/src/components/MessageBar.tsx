import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../hooks/useLayout';
import { dismissMessage, useMessageStore, type Message } from '../store/messageStore';
import { createStyles } from '../theme/createStyles';
import { useAppTheme } from '../theme/themes';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ACTION_DURATION_MS = 8000;
const MIN_DURATION_MS = 2500;
const READING_MS_PER_CHARACTER = 70;

function Snackbar({ message }: { message: Message }) {
  const styles = useStyles();
  const { sizes, spacing, isGarage } = useAppTheme();
  const { contentPadding } = useLayout();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const { text, action } = message;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const readingMs = message.text.length * READING_MS_PER_CHARACTER;
    const timer = setTimeout(
      dismissMessage,
      Math.max(readingMs, message.action ? ACTION_DURATION_MS : MIN_DURATION_MS),
    );
    return () => clearTimeout(timer);
  }, [message]);

  // Clears a form's bottom bar above the keyboard, or else the tab bar rows and the floating button.
  const controlRowHeight = sizes.touchTarget + spacing.large;
  const bottom =
    keyboardHeight > 0
      ? keyboardHeight + controlRowHeight + spacing.large
      : insets.bottom + controlRowHeight * (isGarage ? 3 : 2) + spacing.tiny;

  return (
    <View
      role="alert"
      style={[
        styles.bar,
        { bottom, left: contentPadding, right: contentPadding, pointerEvents: action ? 'auto' : 'none' },
      ]}
    >
      <Text color="inverseOnSurface" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            dismissMessage();
            action.onPress();
          }}
        >
          <Text variant="row" color="inversePrimary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** Shows the message of `showMessage` above every screen and sheet. */
export function MessageBar() {
  const message = useMessageStore((state) => state.message);
  useEffect(() => dismissMessage, []);
  return message && <Snackbar message={message} />;
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  text: { flex: 1, paddingHorizontal: spacing.large, paddingVertical: spacing.medium },
  action: { justifyContent: 'center', paddingHorizontal: spacing.large },
}));
