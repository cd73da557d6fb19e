import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FONTS, useAppTheme } from '../../theme/theme';

/** A TextInput in the app's font and colours, without a frame. */
export function BareInput({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const { colors, isDark } = useAppTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      // iOS colours its cursor with selectionColor.
      selectionColor={Platform.select({ ios: colors.primary })}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, props.multiline && styles.multiline, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 12,
    paddingVertical: 0,
    fontFamily: FONTS.medium,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 92, paddingVertical: 12, textAlignVertical: 'top' },
});
