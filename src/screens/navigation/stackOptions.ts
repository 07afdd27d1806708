import type {
  StackCardInterpolatedStyle,
  StackCardInterpolationProps,
  StackNavigationOptions,
} from '@react-navigation/stack';

import { useTheme } from '../../components/theme/useTheme';
import { useReducedMotion } from '../../components/useReducedMotion';

const SHEET_SLIDE_DISTANCE = 48;
const SHEET_TRANSITION = { animation: 'timing', config: { duration: 160 } } as const;

export function useStackOptions(): StackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: isMotionReduced ? 'none' : 'slide_from_right',
  };
}

export function useSheetOptions(): StackNavigationOptions {
  const { colors } = useTheme();

  function interpolateSheetStyle({
    current: { progress },
  }: StackCardInterpolationProps): StackCardInterpolatedStyle {
    const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SHEET_SLIDE_DISTANCE, 0] });
    return {
      cardStyle: { opacity: progress, transform: [{ translateY }] },
      overlayStyle: { opacity: progress, backgroundColor: colors.backdrop },
    };
  }

  return {
    presentation: 'transparentModal',
    gestureEnabled: false,
    cardOverlayEnabled: true,
    cardStyleInterpolator: interpolateSheetStyle,
    transitionSpec: { open: SHEET_TRANSITION, close: SHEET_TRANSITION },
  };
}
