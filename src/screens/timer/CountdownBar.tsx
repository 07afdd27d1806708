import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SPACING, TOUCH_TARGET } from '../../components/theme/tokens';
import { useTheme } from '../../components/theme/useTheme';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../services/store/hooks';
import { describeTimer, formatCountdown } from '../../services/timer/formatCountdown';
import type { Session } from '../../services/timer/session';
import { getRemainingMs } from '../../services/timer/sessionTimes';
import { getLevelLabel } from '../../services/timer/timerLevel';
import { selectRunningSession } from '../../services/timer/timerSelectors';
import { useOpenTab } from '../navigation/useOpenTab';
import { useClockValue } from '../shared/useClockValue';
import { getLevelFill, LEVEL_ICONS } from './levelAppearance';
import { useTimerLevel } from './useTimerLevel';

/** Keeps the bar on one line on the narrowest phone. */
const MAX_FONT_SCALE = 1.3;

function SessionBar({ session }: { session: Session }): ReactElement {
  const theme = useTheme();
  const openTab = useOpenTab();
  const level = useTimerLevel(session);
  const remainingMs = useClockValue((nowMs) => getRemainingMs(session, nowMs));
  // The bar is filled only from the first warning on, so that it does not glare in a dark cockpit.
  const { fill, onFill } =
    level === 'running'
      ? { fill: theme.colors.surfaceVariant, onFill: theme.colors.statusNormal }
      : getLevelFill(theme, level);

  return (
    <Touchable
      aria-label={`Open timer, ${describeTimer(session, level, remainingMs)}`}
      onPress={() => openTab('TimerTab')}
      style={[styles.bar, { backgroundColor: fill }]}
    >
      <Icon name={LEVEL_ICONS[level]} size={18} tint={onFill} />
      <AppText
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.label, { color: onFill }]}
      >
        {getLevelLabel(session, level)}
      </AppText>
      <AppText variant="heading" isNumeric maxFontSizeMultiplier={MAX_FONT_SCALE} style={{ color: onFill }}>
        {level === 'noHoldover' ? 'Ended' : formatCountdown(remainingMs)}
      </AppText>
      <Icon name="chevron-right" tint={onFill} />
    </Touchable>
  );
}

export function CountdownBar(): ReactElement | null {
  const session = useAppSelector(selectRunningSession);
  return session && <SessionBar session={session} />;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET.minimum,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  label: { flex: 1 },
});
