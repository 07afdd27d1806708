import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RADIUS, SPACING } from '../../components/theme/tokens';
import { createStylesHook } from '../../components/theme/useTheme';
import { Touchable } from '../../components/Touchable';
import type { Session } from '../../services/timer/session';
import { getEndTimes } from '../../services/timer/sessionTimes';
import { hasProtectionEnded, type TimerLevel } from '../../services/timer/timerLevel';
import { useRootNavigation } from '../navigation/routes';
import { useClockReadings } from './useClockReadings';

/** Three columns fit the narrowest phone up to this text size. */
const MAX_FONT_SCALE = 1.35;

interface TimeColumnProps {
  label: string;
  timeMs: number;
  hasPassed?: boolean;
  hasDivider?: boolean;
  onEdit?: () => void;
}

function TimeColumn({ label, timeMs, hasPassed, hasDivider, onEdit }: TimeColumnProps): ReactElement {
  const styles = useStyles();
  const [first, second] = useClockReadings(timeMs);
  const description = `${label}, ${first.text}, ${second.text}`;
  const columnStyle = [styles.column, hasDivider && styles.divided];
  const content = (
    <>
      <View style={styles.label}>
        <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </AppText>
        {onEdit && <Icon name="pencil" size={14} color="primary" />}
      </View>
      <AppText
        variant="title"
        color={hasPassed ? 'statusExpired' : 'text'}
        isNumeric
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {first.time}
        <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {` ${first.zone}`}
        </AppText>
      </AppText>
      <AppText variant="caption" color="textSecondary" isNumeric maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {second.text}
      </AppText>
    </>
  );

  return onEdit ? (
    <Touchable
      aria-label={description}
      accessibilityHint="Changes the start time"
      onPress={onEdit}
      style={columnStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={description} style={columnStyle}>
      {content}
    </View>
  );
}

export function SessionTimesCard({ session, level }: { session: Session; level: TimerLevel }): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { minEndAt, maxEndAt } = getEndTimes(session);
  const hasRange = maxEndAt > minEndAt;
  return (
    <View style={styles.card}>
      <TimeColumn
        label="Start"
        timeMs={session.startAt}
        onEdit={level === 'stopped' ? undefined : () => navigation.navigate('EditStartSheet')}
      />
      <TimeColumn
        label={hasRange ? 'Minimum' : 'End'}
        timeMs={minEndAt}
        hasPassed={hasProtectionEnded(level)}
        hasDivider
      />
      {hasRange && (
        <TimeColumn
          label="Maximum"
          timeMs={maxEndAt}
          hasPassed={level === 'pastMaximum' || level === 'noHoldover'}
          hasDivider
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  column: { flex: 1, alignItems: 'center' },
  divided: { borderLeftWidth: StyleSheet.hairlineWidth, borderLeftColor: colors.outline },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
