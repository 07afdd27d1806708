import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { MinuteRange } from '../services/holdover/formatHoldover';
import { RADIUS, SPACING } from './theme/tokens';
import { createStylesHook } from './theme/useTheme';

interface RangeBarProps extends MinuteRange {
  /** The time that fills the whole width. */
  scaleMinutes: number;
  style?: StyleProp<ViewStyle>;
}

/** Solid up to the minimum, and faint from there to the maximum. */
export function RangeBar({ minMinutes, maxMinutes, scaleMinutes, style }: RangeBarProps): ReactElement {
  const styles = useStyles();
  const percentPerMinute = 100 / Math.max(1, scaleMinutes);
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.bar, styles.faint, { width: `${maxMinutes * percentPerMinute}%` }]} />
      <View style={[styles.bar, { width: `${minMinutes * percentPerMinute}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: SPACING.sm },
  bar: { position: 'absolute', height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.primary },
  faint: { opacity: 0.3 },
}));
