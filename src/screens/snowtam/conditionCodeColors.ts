import { DARK_THEME, type StatusColorName } from '../../components/theme/tokens';
import type { ConditionCode } from '../../services/runwayReport/brakingAction';

export const CONDITION_CODE_COLORS: Record<ConditionCode, StatusColorName> = {
  6: 'statusNormal',
  5: 'statusNormal',
  4: 'statusInitialWarning',
  3: 'statusInitialWarning',
  2: 'statusLastWarning',
  1: 'statusExpired',
  0: 'statusExpired',
};

/** A code is drawn on asphalt, so it has the dark theme's colours in both themes. */
export function getConditionCodeFill(code: ConditionCode | null): { fill: string; onFill: string } {
  const { colors } = DARK_THEME;
  if (code === null) return { fill: colors.outline, onFill: colors.text };
  return { fill: colors[CONDITION_CODE_COLORS[code]], onFill: colors.onPrimary };
}
