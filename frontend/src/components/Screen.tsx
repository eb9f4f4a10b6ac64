import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../hooks/useLayout';
import { createStyles } from '../theme/createStyles';
import { useAppTheme } from '../theme/themes';
import { useBottomInset } from './FloatingButton';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  /** Icon buttons at the end of the header. */
  headerActions?: ReactNode;
  children: ReactNode;
}

/** Light status bar icons while the screen is focused, for a dark header in any theme. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

/** A pushed screen: a plain header with Back, or with Close for a form. */
export function Screen({ title, headerActions, isForm, children }: ScreenProps & { isForm?: boolean }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={[styles.plainHeader, { paddingTop: insets.top }]}>
        <View style={styles.headerRow}>
          <IconButton
            icon={isForm ? 'close' : 'chevron-back'}
            label={isForm ? 'Close' : 'Back'}
            onPress={navigation.goBack}
          />
          <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {headerActions}
        </View>
      </View>
      {children}
    </View>
  );
}

/** A top-level screen with the solid brand header. Its `headerActions` use the `onHeader` colour. */
export function BrandScreen({
  title,
  overline,
  headerActions,
  hasBackButton,
  children,
}: ScreenProps & { overline: string; hasBackButton?: boolean }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isGarage, spacing } = useAppTheme();
  const { contentPadding } = useLayout();
  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <View
        style={[
          styles.brandHeader,
          { paddingTop: insets.top + spacing.small, paddingHorizontal: contentPadding - spacing.large },
        ]}
      >
        <View style={[styles.headerRow, !hasBackButton && styles.indentedRow]}>
          {hasBackButton && (
            <IconButton icon="chevron-back" label="Back" color="onHeader" onPress={navigation.goBack} />
          )}
          <View style={styles.title}>
            {!isGarage && (
              <Text variant="overline" color="onHeader" numberOfLines={1}>
                {overline}
              </Text>
            )}
            <Text role="heading" variant="header" color="onHeader" numberOfLines={1}>
              {title}
            </Text>
          </View>
          {headerActions}
        </View>
      </View>
      {children}
    </View>
  );
}

/** The padded, scrolling body of a screen whose content has a small fixed size. */
export function ScrollContent({ children }: { children: ReactNode }) {
  const { spacing } = useAppTheme();
  const { contentPadding } = useLayout();
  const paddingBottom = useBottomInset() + spacing.huge;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: contentPadding, paddingTop: spacing.medium, paddingBottom }}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  plainHeader: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.outline },
  brandHeader: { backgroundColor: colors.header, paddingBottom: spacing.small },
  headerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget + spacing.small,
    paddingHorizontal: spacing.tiny,
  },
  indentedRow: { paddingLeft: spacing.large },
  title: { flex: 1 },
}));
