import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { AppText } from '../../components/AppText';
import { SPACING, TOUCH_TARGET } from '../../components/theme/tokens';
import { Touchable } from '../../components/Touchable';
import { useSelectionStyle } from '../../components/useSelectionStyle';
import { setFluidSelection } from '../../services/fluids/fluidsSlice';
import { givesRequiredTime } from '../../services/holdover/fluidOverview';
import { formatMinuteRange } from '../../services/holdover/formatHoldover';
import type { OverviewEntry } from '../../services/holdover/listOverviewEntries';
import { selectOverviewTimes } from '../../services/holdover/overviewSelectors';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { FIGURES_WIDTH, OverviewTimeCell, type DisplayedTime } from './OverviewTimeCell';

interface OverviewRowProps {
  entry: OverviewEntry;
  index: number;
  isUnlocked: boolean;
  requiredMinutes: number | null;
}

function formatSpokenTime(time: DisplayedTime): string | null {
  if (time.kind === 'range') return formatMinuteRange(time);
  if (time.kind === 'noHoldover') return `no HOT, ${time.reasonLabel}`;
  return time.kind === 'masked' ? 'subscription needed' : null;
}

export function OverviewRow({ entry, index, isUnlocked, requiredMinutes }: OverviewRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const getSelectionStyle = useSelectionStyle();
  const isSelected = useAppSelector((state) => shallowEqual(state.fluids.selection, entry.selection));
  const time = useAppSelector((state): DisplayedTime => {
    const overviewTime = selectOverviewTimes(state)[index] ?? { kind: 'incomplete' };
    return overviewTime.kind === 'range' && !isUnlocked ? { kind: 'masked' } : overviewTime;
  }, shallowEqual);

  const isSufficient =
    time.kind === 'range' && requiredMinutes !== null && givesRequiredTime(time, requiredMinutes);
  const unselectedColor = time.kind === 'noHoldover' ? 'textSecondary' : 'text';
  const color = isSelected ? 'primary' : unselectedColor;
  const spokenParts = [
    entry.title,
    entry.subtitle,
    formatSpokenTime(time),
    time.kind === 'range' && time.isDegreeSpecific && 'degree-specific',
    isSufficient && 'enough',
    time.kind === 'range' && time.hasCaution && 'caution',
  ];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => dispatch(setFluidSelection(entry.selection))}
      style={[styles.row, getSelectionStyle(isSelected)]}
    >
      <View style={styles.names}>
        <AppText variant="bodyStrong" color={color}>
          {entry.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {entry.subtitle}
        </AppText>
      </View>
      <OverviewTimeCell time={time} color={color} isSufficient={isSufficient} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET.primary,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  // The names are as wide as the bar and the figures together.
  names: { flexGrow: 1, flexShrink: 1, flexBasis: FIGURES_WIDTH },
});
