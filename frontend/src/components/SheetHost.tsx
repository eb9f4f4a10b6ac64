import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useIsSheetVisible } from '../store/sheetStore';

/** Renders sheets above `children`, and keeps TalkBack out of what they cover. iOS uses `accessibilityViewIsModal`. */
export function SheetHost({ children }: { children: ReactNode }) {
  const isCovered = useIsSheetVisible();
  return (
    <Portal.Host>
      <View
        collapsable={false}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.screens}
      >
        {children}
      </View>
    </Portal.Host>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
