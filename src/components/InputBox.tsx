import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon, type IconName } from './Icon';
import { RADIUS, SPACING, TOUCH_TARGET } from './theme/tokens';
import { createStylesHook } from './theme/useTheme';

interface InputBoxProps extends AppTextInputProps {
  icon?: IconName;
  trailing?: ReactNode;
  hasError?: boolean;
}

/** An outlined input that shows its focus and error states. */
export function InputBox({
  icon,
  trailing,
  hasError,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {icon && <Icon name={icon} color="textSecondary" />}
      <AppTextInput
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, style]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.statusExpired },
  input: { flex: 1, minHeight: TOUCH_TARGET.minimum, paddingRight: SPACING.sm },
}));
