import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { useAppTheme } from '../../theme/themes';

interface InputFrameProps {
  isFocused?: boolean;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The bordered box of every field. The border is an overlay, so its width does not move the content. */
export function InputFrame({ isFocused, hasError, style, children }: InputFrameProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      {children}
      <View style={[styles.border, isFocused && styles.focusedBorder, hasError && styles.errorBorder]} />
    </View>
  );
}

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  frameStyle?: StyleProp<ViewStyle>;
}

export function Input({ hasError, leading, trailing, frameStyle, onFocus, onBlur, ...inputProps }: InputProps) {
  const styles = useStyles();
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame isFocused={isFocused} hasError={hasError} style={frameStyle}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          Boolean(trailing) && styles.inputBeforeTrailing,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </InputFrame>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing, typography }) => ({
  frame: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.control, backgroundColor: colors.surface },
  border: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  focusedBorder: { borderWidth: 2, borderColor: colors.primary },
  errorBorder: { borderWidth: 2, borderColor: colors.error },
  leading: { marginLeft: spacing.medium, marginRight: -spacing.tiny },
  input: {
    flex: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.medium,
    fontSize: typography.body.fontSize,
    color: colors.onSurface,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: {
    minHeight: 2 * sizes.touchTarget,
    paddingTop: spacing.medium,
    paddingBottom: spacing.medium,
    textAlignVertical: 'top',
  },
  inputBeforeTrailing: { paddingRight: 0 },
}));
