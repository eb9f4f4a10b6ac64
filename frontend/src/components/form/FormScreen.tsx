import { createContext, useCallback, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DiscardPrompt } from '../../hooks/useFormController';
import { useLayout } from '../../hooks/useLayout';
import { useAppTheme } from '../../theme/themes';
import { BottomBar, type BottomBarProps } from '../BottomBar';
import { Screen } from '../Screen';
import { DiscardSheet } from './DiscardSheet';

/** Scrolls the form to a field that cannot take keyboard focus. */
export const ScrollToFieldContext = createContext<((field: View | null) => void) | null>(null);

interface FormScreenProps extends Pick<BottomBarProps, 'primaryAction' | 'secondaryAction'> {
  title: string;
  headerActions?: ReactNode;
  discardPrompt: DiscardPrompt | null;
  children: ReactNode;
}

/** A full-screen form whose actions ride above the keyboard. */
export function FormScreen({ title, headerActions, discardPrompt, children, ...actions }: FormScreenProps) {
  const { spacing } = useAppTheme();
  const { contentPadding } = useLayout();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [barHeight, setBarHeight] = useState(0);

  const scrollToField = useCallback((field: View | null) => {
    if (contentRef.current) field?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
  }, []);

  return (
    <Screen title={title} headerActions={headerActions} isForm>
      <KeyboardAwareScrollView
        ref={scrollRef}
        style={styles.scrollView}
        bottomOffset={barHeight + 2 * spacing.huge}
        keyboardShouldPersistTaps="handled"
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={{ gap: spacing.medium, paddingHorizontal: contentPadding, paddingVertical: spacing.medium }}
        >
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <BottomBar {...actions} onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)} />
      </KeyboardStickyView>
      {discardPrompt && <DiscardSheet {...discardPrompt} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ scrollView: { flex: 1 } });
