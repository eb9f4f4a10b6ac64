import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../hooks/useLayout';
import { createStyles } from '../theme/createStyles';
import { useAppTheme } from '../theme/themes';
import { Button, type ButtonAction } from './Button';

/** The height of the system's bottom bar, or 0 inside a tab, where the tab bar already clears it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** A screen's main action. In garage mode it spans the screen, within reach of either thumb. */
export function FloatingButton({ icon = 'add', ...action }: ButtonAction) {
  const styles = useStyles();
  const { isGarage, spacing } = useAppTheme();
  const { contentPadding } = useLayout();
  const position = {
    bottom: useBottomInset() + spacing.large,
    right: contentPadding,
    left: isGarage ? contentPadding : undefined,
  };
  return <Button {...action} icon={icon} style={[styles.button, position]} />;
}

const useStyles = createStyles(({ radii, shadows, sizes, spacing }) => ({
  button: {
    position: 'absolute',
    minHeight: sizes.touchTarget + spacing.tiny,
    paddingHorizontal: spacing.large + spacing.tiny,
    borderRadius: radii.hero,
    boxShadow: shadows.floating,
  },
}));
