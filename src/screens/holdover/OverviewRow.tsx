import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListCell } from '../../components/ListCell';
import { RangeBar } from '../../components/RangeBar';
import { SectionLabel } from '../../components/SectionLabel';
import { SPACING, TOUCH_TARGET, type ColorName } from '../../components/theme/tokens';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../components/useLayout';
import { useSelectionStyle } from '../../components/useSelectionStyle';
import { setFluidSelection } from '../../services/fluids/fluidsSlice';
import { givesRequiredTime, type OverviewTime } from '../../services/holdover/fluidOverview';
import { formatMinuteRange, formatTimeRange, MASKED_TIME } from '../../services/holdover/formatHoldover';
import type { OverviewEntry } from '../../services/holdover/listOverviewEntries';
import { selectOverviewTimes } from '../../services/holdover/overviewSelectors';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';

interface OverviewRowProps {
  entry: OverviewEntry;
  index: number;
  isUnlocked: boolean;
  requiredMinutes: number | null;
}

type ShownTime = OverviewTime | { kind: 'masked' } | { kind: 'incomplete' };

function formatSpokenTime(time: ShownTime): string | null {
  if (time.kind === 'range') return formatMinuteRange(time);
  if (time.kind === 'noHoldover') return `no HOT, ${time.reasonLabel}`;
  return time.kind === 'masked' ? 'subscription needed' : null;
}

function NameCell({ entry, color }: { entry: OverviewEntry; color: ColorName }): ReactElement {
  return (
    <View style={styles.names}>
      <AppText variant="bodyStrong" color={color}>
        {entry.title}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {entry.subtitle}
      </AppText>
    </View>
  );
}

function TimeCell({
  time,
  color,
  isSufficient,
}: {
  time: ShownTime;
  color: ColorName;
  isSufficient: boolean;
}): ReactElement {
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
    <View style={hasLargeText ? styles.stackedTime : styles.inlineTime}>
      <View style={!hasLargeText && styles.inlineBar}>
        <RangeBar {...time} />
      </View>
      <View style={styles.figures}>
        <AppText variant="bodyStrong" color={color} isNumeric>
          {formatTimeRange(time)}
        </AppText>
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
      </View>
    </View>
  );
}

export function OverviewRow({ entry, index, isUnlocked, requiredMinutes }: OverviewRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const getSelectionStyle = useSelectionStyle();
  const isSelected = useAppSelector((state) => shallowEqual(state.fluids.selection, entry.selection));
  const time = useAppSelector((state): ShownTime => {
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
    isSufficient && 'enough',
    time.kind === 'range' && time.hasCaution && 'caution',
  ];

  return (
    <>
      {entry.sectionTitle !== null && (
        <SectionLabel style={styles.sectionTitle}>{entry.sectionTitle}</SectionLabel>
      )}
      <ListCell isFirst={entry.sectionTitle !== null} isLast={entry.isLastInSection}>
        <Touchable
          role="radio"
          aria-checked={isSelected}
          aria-label={spokenParts.filter(Boolean).join(', ')}
          onPress={() => dispatch(setFluidSelection(entry.selection))}
          style={[styles.row, getSelectionStyle(isSelected)]}
        >
          <NameCell entry={entry} color={color} />
          <TimeCell time={time} color={color} isSufficient={isSufficient} />
        </Touchable>
      </ListCell>
    </>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET.primary,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  names: { flex: 1 },
  reason: { maxWidth: '50%' },
  endAligned: { textAlign: 'right' },
  inlineTime: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, width: '50%' },
  inlineBar: { flex: 1 },
  stackedTime: { flexDirection: 'column-reverse', gap: SPACING.xs },
  figures: { alignItems: 'flex-end', minWidth: 80 },
});
