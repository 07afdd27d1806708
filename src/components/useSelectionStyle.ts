import type { ViewStyle } from 'react-native';

import { RADIUS } from './theme/tokens';
import { createStylesHook } from './theme/useTheme';

const OUTLINE = { borderWidth: 1.5, borderRadius: RADIUS.control };

/** The outline of a selectable control. It has the same width in both states, so selecting shifts nothing. */
export function useSelectionStyle(): (isSelected: boolean) => ViewStyle {
  const styles = useStyles();
  return (isSelected) => (isSelected ? styles.selected : styles.unselected);
}

const useStyles = createStylesHook((colors) => ({
  selected: { ...OUTLINE, borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  unselected: { ...OUTLINE, borderColor: 'transparent' },
}));
