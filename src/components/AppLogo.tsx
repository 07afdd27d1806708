import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from './theme/useTheme';

const TICK_ANGLES_DEGREES = [-19.5, -36.5, -53.5, -70.5];
const WING_SECTION =
  'M-244 16C-244-32-170-76-72-76C48-76 166-22 256 34C261 37 259 43 253 42C160 30 60 36-40 50C-150 65-244 64-244 16Z';
const STREAMLINES = 'M-196-118C-90-168 50-146 176-82M-160 130C-60 132 50 102 180 106';

/** The drawing of assets/icon/logo.svg in the theme's primary colour. */
export function AppLogo({ size }: { size: number }): ReactElement {
  const { primary } = useTheme().colors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-384 -384 768 768">
      <G fill="none" stroke={primary} strokeLinecap="round" strokeWidth={22}>
        <Path d="M0-352A352 352 0 1 1-352 0" strokeWidth={64} />
        {TICK_ANGLES_DEGREES.map((angle) => (
          <Path key={angle} d="M0-373v42" opacity={0.45} transform={`rotate(${angle})`} />
        ))}
        <G transform="rotate(9)">
          <Path d={WING_SECTION} fill={primary} stroke="none" />
          <Path d={STREAMLINES} opacity={0.45} />
        </G>
      </G>
    </Svg>
  );
}
