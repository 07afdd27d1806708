import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { SPACING } from '../../components/theme/tokens';

const STROKE_FRACTION = 0.052;

interface ProgressRingProps {
  diameter: number;
  /** The coloured part, from 0 to 1, clockwise from the top. */
  fraction: number;
  color: string;
  /** The opacity of the rest of the ring. */
  trackOpacity: number;
  accessibilityLabel: string;
  children: ReactNode;
}

export function ProgressRing({
  diameter,
  fraction,
  color,
  trackOpacity,
  accessibilityLabel,
  children,
}: ProgressRingProps): ReactElement {
  const center = diameter / 2;
  const strokeWidth = diameter * STROKE_FRACTION;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View
      accessible
      role="timer"
      aria-label={accessibilityLabel}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <Svg width={diameter} height={diameter} style={styles.drawing}>
        <Circle {...circle} stroke={color} strokeOpacity={trackOpacity} />
        <Circle
          {...circle}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[circumference * fraction, circumference]}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', marginBottom: SPACING.xs },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
