import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RADIUS, SPACING } from '../../components/theme/tokens';
import { createStylesHook } from '../../components/theme/useTheme';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../components/useLayout';
import type { Session } from '../../services/timer/session';
import { getEndTimes } from '../../services/timer/sessionTimes';
import { hasProtectionEnded, type TimerLevel } from '../../services/timer/timerLevel';
import { useRootNavigation } from '../navigation/routes';
import { useClockReadings } from './useClockReadings';

interface TimeColumnProps {
  label: string;
  timeMs: number;
  hasPassed?: boolean;
  hasDivider?: boolean;
  onEdit?: () => void;
}

/** With large text three columns do not fit a phone. */
function useIsStacked(): boolean {
  const { isTablet, hasLargeText } = useLayout();
  return hasLargeText && !isTablet;
}

function TimeColumn({ label, timeMs, hasPassed, hasDivider, onEdit }: TimeColumnProps): ReactElement {
  const styles = useStyles();
  const [first, second] = useClockReadings(timeMs);
  const description = `${label}, ${first.text}, ${second.text}`;
  const columnStyle = useIsStacked()
    ? [styles.stackedCell, hasDivider && styles.topDivider]
    : [styles.column, hasDivider && styles.leftDivider];
  const content = (
    <>
      <View style={styles.label}>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        {onEdit && <Icon name="pencil" size={14} color="primary" />}
      </View>
      <AppText variant="title" color={hasPassed ? 'statusExpired' : 'text'} isNumeric isCentered>
        {first.time}
        <AppText variant="small" color="textSecondary">
          {` ${first.zone}`}
        </AppText>
      </AppText>
      <AppText variant="caption" color="textSecondary" isNumeric>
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
  const isStacked = useIsStacked();
  const hasRange = maxEndAt > minEndAt;
  return (
    <View style={[styles.card, !isStacked && styles.columns]}>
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
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  columns: { flexDirection: 'row', paddingVertical: SPACING.md },
  column: { flex: 1, alignItems: 'center' },
  stackedCell: { alignItems: 'center', paddingVertical: SPACING.sm },
  topDivider: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.outline },
  leftDivider: { borderLeftWidth: StyleSheet.hairlineWidth, borderLeftColor: colors.outline },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
