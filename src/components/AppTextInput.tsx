import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { TYPOGRAPHY } from './theme/tokens';
import { createStylesHook, useTheme } from './theme/useTheme';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A bare input whose text, cursor and keyboard follow the theme. Its container shows the focus. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      autoCorrect={false}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textSecondary}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  // No lineHeight: it moves the text of a single-line input off centre on iOS.
  input: {
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
}));
