import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { TYPOGRAPHY, type ColorName, type TextVariant } from './theme/tokens';
import { createStylesHook } from './theme/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Uses tabular figures, so that digits align and do not shift as they change. */
  isNumeric?: boolean;
  isCentered?: boolean;
}

/** Follows the system text size up to 200 %. Titles and large figures keep their size, which is large already. */
export function AppText({
  variant = 'body',
  color = 'text',
  isNumeric,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={TYPOGRAPHY[variant].fontSize >= TYPOGRAPHY.title.fontSize ? 1 : 2}
      style={[
        variantStyles[variant],
        colorStyles[color],
        isNumeric && styles.numeric,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);

const useColorStyles = createStylesHook((colors) =>
  Object.fromEntries(Object.entries(colors).map(([colorName, color]) => [colorName, { color }])),
);

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
