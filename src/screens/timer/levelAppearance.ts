import type { IconName } from '../../components/Icon';
import { getStatusFill, type StatusColorName, type Theme } from '../../components/theme/tokens';
import type { TimerLevel } from '../../services/timer/timerLevel';

export const LEVEL_ICONS: Record<TimerLevel, IconName> = {
  running: 'check',
  warnInitial: 'bell-ring',
  warnLast: 'alert',
  expired: 'alert-octagon',
  pastMaximum: 'alert-octagon',
  noHoldover: 'alert-octagon',
  stopped: 'stop',
};

const LEVEL_COLORS: Record<Exclude<TimerLevel, 'stopped'>, StatusColorName> = {
  running: 'statusNormal',
  warnInitial: 'statusInitialWarning',
  warnLast: 'statusLastWarning',
  expired: 'statusExpired',
  pastMaximum: 'statusExpired',
  noHoldover: 'statusExpired',
};

export function getLevelFill(theme: Theme, level: TimerLevel): { fill: string; onFill: string } {
  if (level === 'stopped') return { fill: theme.colors.outline, onFill: theme.colors.text };
  return getStatusFill(theme, LEVEL_COLORS[level]);
}
