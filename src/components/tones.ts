import type { IconName } from './Icon';
import type { ColorName } from './theme/tokens';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

export const TONES: Record<Tone, { color: ColorName; icon: IconName }> = {
  neutral: { color: 'textSecondary', icon: 'information-outline' },
  info: { color: 'primary', icon: 'information-outline' },
  success: { color: 'statusNormal', icon: 'check-circle' },
  warning: { color: 'statusInitialWarning', icon: 'alert' },
  error: { color: 'statusExpired', icon: 'alert-octagon' },
};
