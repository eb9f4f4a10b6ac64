import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { registerVisibleSheet } from '../store/sheetStore';
import { createStyles } from '../theme/createStyles';
import { useAppTheme } from '../theme/themes';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** For a sheet that a stray touch must not close. */
  ignoresBackdropPress?: boolean;
  children: ReactNode;
}

const ENTER_DURATION_MS = 160;
const ENTER_DISTANCE = 64;

function useAndroidBackButton(onPress: () => void, isEnabled: boolean): void {
  const handleBackPress = useEffectEvent(() => {
    onPress();
    return true;
  });
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}

function SheetSurface({
  title,
  onClose,
  ignoresBackdropPress,
  isVisible,
  children,
}: SheetProps & { isVisible: boolean }) {
  const styles = useStyles();
  const { spacing } = useAppTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const offset = useSharedValue(ENTER_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: ENTER_DURATION_MS })), [offset]);
  useEffect(() => (isVisible ? registerVisibleSheet() : undefined), [isVisible]);
  useAndroidBackButton(onClose, isVisible);

  return (
    <View
      accessibilityViewIsModal={isVisible}
      onAccessibilityEscape={onClose}
      style={[styles.overlay, !isVisible && styles.hidden, { paddingTop: insets.top + spacing.large }]}
    >
      <Pressable aria-hidden disabled={ignoresBackdropPress} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[styles.sheet, slideStyle, { paddingBottom: Math.max(keyboardHeight, insets.bottom) + spacing.medium }]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label="Close sheet" color="onSurfaceVariant" onPress={onClose} />
        </View>
        {children}
      </Animated.View>
    </View>
  );
}

/**
 * A bottom sheet, open for as long as it is mounted. `children` render in a portal: they receive props
 * one render late and no context from the screen, so a text input's state belongs in a component among them.
 */
export function Sheet(props: SheetProps) {
  // A sheet stays mounted, with its state, while another screen covers the one that opened it.
  const isScreenFocused = useIsFocused();
  useEffect(() => Keyboard.dismiss(), [isScreenFocused]);
  return (
    <Portal>
      <SheetSurface {...props} isVisible={isScreenFocused} />
    </Portal>
  );
}

/** The scrolling part of a sheet. `hasRows` reduces the padding for `Row`s, which have their own. */
export function SheetBody({ hasRows, children }: { hasRows?: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.body}
      contentContainerStyle={hasRows ? styles.rows : styles.section}
    >
      {children}
    </ScrollView>
  );
}

/** A padded part of a sheet that does not scroll, such as its search field or its buttons. */
export function SheetSection({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.section}>{children}</View>;
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  hidden: { display: 'none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.large,
    paddingRight: spacing.tiny,
    paddingTop: spacing.small,
  },
  title: { flex: 1 },
  body: { flexGrow: 0 },
  rows: { paddingHorizontal: spacing.tiny },
  section: { gap: spacing.medium, paddingHorizontal: spacing.large, paddingVertical: spacing.small },
}));
