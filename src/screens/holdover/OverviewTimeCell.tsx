import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RangeBar } from '../../components/RangeBar';
import { SPACING, type ColorName } from '../../components/theme/tokens';
import { useLayout } from '../../components/useLayout';
import type { OverviewTime } from '../../services/holdover/fluidOverview';
import { formatTimeRange, MASKED_TIME } from '../../services/holdover/formatHoldover';

export type DisplayedTime = OverviewTime | { kind: 'masked' } | { kind: 'incomplete' };

interface OverviewTimeCellProps {
  time: DisplayedTime;
  color: ColorName;
  isSufficient: boolean;
}

/** Fits the longest label below a time, so that the bars of all rows have the same scale. */
export const FIGURES_WIDTH = 92;

export function OverviewTimeCell({ time, color, isSufficient }: OverviewTimeCellProps): ReactElement {
  const { hasLargeText } = useLayout();
  if (time.kind === 'incomplete' || time.kind === 'masked') {
    return <AppText color="textSecondary">{time.kind === 'masked' ? MASKED_TIME : '–:––'}</AppText>;
  }
  if (time.kind === 'noHoldover') {
    return (
      <View style={styles.reason}>
        <AppText variant="captionStrong" color="textSecondary" style={styles.endAligned}>
          No HOT
        </AppText>
        <AppText variant="small" color="textSecondary" style={styles.endAligned}>
          {time.reasonLabel}
        </AppText>
      </View>
    );
  }
  return (
    <>
      {!hasLargeText && <RangeBar {...time} style={styles.inlineBar} />}
      <View style={styles.figures}>
        <AppText variant="bodyStrong" color={color} isNumeric>
          {formatTimeRange(time)}
        </AppText>
        {time.isDegreeSpecific && (
          <AppText variant="small" color="textSecondary">
            Degree-specific
          </AppText>
        )}
        {isSufficient && (
          <AppText variant="small" color="statusNormal">
            <Icon name="check-circle" size={12} color="statusNormal" /> Enough
          </AppText>
        )}
        {time.hasCaution && (
          <AppText variant="small" color="statusInitialWarning">
            <Icon name="alert" size={12} color="statusInitialWarning" /> Caution
          </AppText>
        )}
        {hasLargeText && <RangeBar {...time} style={styles.stackedBar} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  reason: { maxWidth: '50%' },
  endAligned: { textAlign: 'right' },
  inlineBar: { flex: 1 },
  stackedBar: { width: FIGURES_WIDTH, marginTop: SPACING.xs },
  figures: { alignItems: 'flex-end', minWidth: FIGURES_WIDTH },
});
