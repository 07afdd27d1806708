import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Card } from '../../components/Card';
import { InlineNotice } from '../../components/InlineNotice';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../components/theme/tokens';
import { useLayout } from '../../components/useLayout';
import type { ConditionsTarget } from '../../services/conditions/conditionsInput';
import {
  selectConditionsInput,
  selectEffectiveIntensity,
  selectIntensityOrigin,
  selectVisibilityRanges,
} from '../../services/conditions/conditionsSelectors';
import { changeConditions } from '../../services/conditions/conditionsThunks';
import { INTENSITIES } from '../../services/dataset/vocabulary';
import { INTENSITY_LABELS } from '../../services/holdover/weatherLabels';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { LIGHTING_SEGMENTS } from '../shared/segments';

export function SnowIntensityCard({ target }: { target: ConditionsTarget }): ReactElement {
  const dispatch = useAppDispatch();
  const { hasLargeText } = useLayout();
  const lighting = useAppSelector((state) => selectConditionsInput(state, target).lighting);
  const intensity = useAppSelector((state) => selectEffectiveIntensity(state, target));
  const intensityOrigin = useAppSelector((state) => selectIntensityOrigin(state, target));
  const visibilityRanges = useAppSelector((state) => selectVisibilityRanges(state, target), shallowEqual);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <SectionLabel style={styles.title}>Intensity by visibility</SectionLabel>
        <SegmentedControl
          accessibilityLabel="Day or night"
          segments={LIGHTING_SEGMENTS}
          value={lighting}
          onChange={(value) => dispatch(changeConditions(target, { lighting: value }))}
          style={styles.lighting}
        />
      </View>
      <SegmentedControl
        accessibilityLabel="Intensity"
        segments={INTENSITIES.map((value, index) => ({
          value,
          label: INTENSITY_LABELS[value],
          detail: visibilityRanges[index],
        }))}
        value={intensity}
        onChange={(value) =>
          dispatch(changeConditions(target, { intensitySource: { kind: 'chosen', intensity: value } }))
        }
        hasTwoColumns={hasLargeText}
      />
      {intensityOrigin !== null && <InlineNotice tone="info" message={intensityOrigin} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flex: 1, paddingLeft: SPACING.xs },
  lighting: { minWidth: 124 },
});
