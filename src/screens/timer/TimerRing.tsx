import type { ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RADIUS, SPACING, TYPOGRAPHY } from '../../components/theme/tokens';
import { useTheme } from '../../components/theme/useTheme';
import { formatAge } from '../../services/clock/formatTime';
import { useAppSelector } from '../../services/store/hooks';
import { describeTimer, formatCountdown, formatCountdownCaption } from '../../services/timer/formatCountdown';
import type { Session } from '../../services/timer/session';
import { getEndTimes, getRemainingMs } from '../../services/timer/sessionTimes';
import { getLevelLabel, hasProtectionEnded, type TimerLevel } from '../../services/timer/timerLevel';
import { useClockValue } from '../shared/useClockValue';
import { getLevelFill, LEVEL_ICONS } from './levelAppearance';
import { ProgressRing } from './ProgressRing';
import { useClockReadings } from './useClockReadings';

/** The ring in which a figure of up to `BASE_FIGURE_LENGTH` characters has the size of the display variant. */
const BASE_RING_DIAMETER = 264;
const BASE_FIGURE_LENGTH = 5.8;
const LARGE_RING_DIAMETER = 360;

/** Larger text would leave the ring. The cards below repeat its times at the full text size. */
const MAX_FONT_SCALE = 1.2;

interface TimerRingProps {
  session: Session;
  level: TimerLevel;
  diameter: number;
}

function getFigureStyle(figure: string, diameter: number): TextStyle {
  const scale = (diameter / BASE_RING_DIAMETER) * Math.min(1, BASE_FIGURE_LENGTH / figure.length);
  return { fontSize: TYPOGRAPHY.display.fontSize * scale, lineHeight: TYPOGRAPHY.display.lineHeight * scale };
}

/** Returns the large figure, then the lines beneath it. */
function useRingTexts(session: Session, level: TimerLevel, remainingMs: number): [string, ...string[]] {
  const endDisplay = useAppSelector((state) => state.settings.endDisplay);
  const endAt = session.stoppedAt ?? getEndTimes(session).minEndAt;
  const [end] = useClockReadings(endAt, endDisplay === 'countdown' ? undefined : endDisplay);
  if (level === 'stopped') return [end.text, `${formatAge(endAt - session.startAt)} after the start`];
  if (level === 'noHoldover') return ['Ended', `at ${end.text}`];

  const countdown = formatCountdown(remainingMs);
  const caption = formatCountdownCaption(session, remainingMs);
  if (endDisplay === 'countdown') return [countdown, caption];
  return [end.time, `end time, ${end.zone}`, `${countdown} ${remainingMs > 0 ? 'left' : 'over'}`];
}

/** The only part of the Timer tab that renders on a tick. */
export function TimerRing({ session, level, diameter }: TimerRingProps): ReactElement {
  const { fill, onFill } = getLevelFill(useTheme(), level);
  const remainingMs = useClockValue((nowMs) => (level === 'noHoldover' ? 0 : getRemainingMs(session, nowMs)));
  const [figure, ...captions] = useRingTexts(session, level, remainingMs);
  const hasEnded = hasProtectionEnded(level);
  const isLarge = diameter >= LARGE_RING_DIAMETER;
  const strongVariant = isLarge ? 'heading' : 'captionStrong';
  const durationMs = getEndTimes(session).minEndAt - session.startAt;

  return (
    <ProgressRing
      diameter={diameter}
      fraction={hasEnded || level === 'stopped' ? 1 : Math.min(1, remainingMs / durationMs)}
      color={fill}
      // In a warning little of the arc is left, so the track has to carry the colour.
      trackOpacity={level === 'running' ? 0.16 : 0.34}
      accessibilityLabel={describeTimer(session, level, remainingMs)}
    >
      <View style={[styles.badge, { backgroundColor: fill }]}>
        <Icon name={LEVEL_ICONS[level]} size={isLarge ? 22 : 16} tint={onFill} />
        <AppText variant={strongVariant} maxFontSizeMultiplier={MAX_FONT_SCALE} style={{ color: onFill }}>
          {getLevelLabel(session, level)}
        </AppText>
      </View>
      <AppText
        variant="display"
        color={hasEnded ? 'statusExpired' : 'text'}
        style={[styles.figure, getFigureStyle(figure, diameter)]}
      >
        {figure}
      </AppText>
      <AppText
        variant={isLarge ? 'body' : 'caption'}
        color="textSecondary"
        isNumeric
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {captions.join('\n')}
      </AppText>
      {level === 'pastMaximum' && (
        <AppText variant={strongVariant} color="statusExpired" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Maximum passed
        </AppText>
      )}
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  figure: { marginTop: SPACING.xs },
});
