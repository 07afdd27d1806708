import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SPACING } from '../../components/theme/tokens';
import type { Session } from '../../services/timer/session';
import { getEndTimes } from '../../services/timer/sessionTimes';
import { useClockReadings } from './useClockReadings';

interface ComparisonRowProps {
  label: string;
  currentMs: number;
  proposedMs: number;
}

function ComparisonRow({ label, currentMs, proposedMs }: ComparisonRowProps): ReactElement {
  const [current] = useClockReadings(currentMs);
  const [proposed] = useClockReadings(proposedMs);
  const hasChanged = current.time !== proposed.time;
  const description = hasChanged ? `from ${current.text} to ${proposed.text}` : `stays ${current.text}`;
  return (
    <View accessible aria-label={`${label} ${description}`} style={styles.row}>
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.times}>
        <AppText color="textSecondary" isNumeric>
          {hasChanged ? current.time : 'stays'}
        </AppText>
        {hasChanged && <Icon name="arrow-right" size={16} color="textSecondary" />}
        <AppText variant="heading" isNumeric>
          {proposed.text}
        </AppText>
      </View>
    </View>
  );
}

/** The end times before and after a change that awaits confirmation. */
export function EndTimeComparison({
  current,
  proposed,
}: {
  current: Session;
  proposed: Session;
}): ReactElement {
  const currentEnd = getEndTimes(current);
  const proposedEnd = getEndTimes(proposed);
  const hasRange = [currentEnd, proposedEnd].some(({ minEndAt, maxEndAt }) => maxEndAt > minEndAt);
  return (
    <View style={styles.rows}>
      <ComparisonRow
        label={hasRange ? 'Minimum' : 'End'}
        currentMs={currentEnd.minEndAt}
        proposedMs={proposedEnd.minEndAt}
      />
      {hasRange && (
        <ComparisonRow label="Maximum" currentMs={currentEnd.maxEndAt} proposedMs={proposedEnd.maxEndAt} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  label: { flexGrow: 1 },
  times: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
