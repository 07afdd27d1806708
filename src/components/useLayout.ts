import { useWindowDimensions } from 'react-native';

const MIN_TABLET_WIDTH = 700;
const MIN_LARGE_FONT_SCALE = 1.2;

interface Layout {
  /** False for a phone, and for a tablet in a narrow split view. */
  isTablet: boolean;
  /** True for a tablet in landscape. */
  hasTwoPanes: boolean;
  /** True when the system text size needs rows to stack or wrap. */
  hasLargeText: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = width >= MIN_TABLET_WIDTH;
  return {
    isTablet,
    hasTwoPanes: isTablet && width > height,
    hasLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
  };
}
