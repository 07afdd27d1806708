import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { InlineNotice } from '../../components/InlineNotice';
import { SPACING } from '../../components/theme/tokens';
import {
  selectCalculatorDataset,
  selectConditionsInput,
} from '../../services/conditions/conditionsSelectors';
import { getProvenanceLimits } from '../../services/dataset/edition';
import {
  BLOWING_SNOW_CAUTION,
  CAUTION_TEXTS,
  explainNoHoldover,
  NO_HOLDOVER_TITLE,
} from '../../services/holdover/explainResult';
import type { CompleteCalculation } from '../../services/holdover/holdoverSelectors';
import { useAppSelector } from '../../services/store/hooks';
import { ResultFigure } from './ResultFigure';

interface ResultSummaryProps {
  calculation: CompleteCalculation;
  isUnlocked: boolean;
  /** The button beside a time. */
  action?: ReactNode;
}

/** The time with its cautions, or the reason why there is none. */
export function ResultSummary({
  calculation: { query, result },
  isUnlocked,
  action,
}: ResultSummaryProps): ReactElement {
  const dataset = useAppSelector(selectCalculatorDataset);
  const hasBlowingSnow = useAppSelector((state) => selectConditionsInput(state, 'calculator').hasBlowingSnow);

  if (result.kind === 'noHoldover') {
    return (
      <View accessible role="alert" style={styles.noHoldover}>
        <Icon name="alert-octagon" size={24} color="statusExpired" />
        <View style={styles.reason}>
          <AppText variant="bodyStrong" color="statusExpired">
            {NO_HOLDOVER_TITLE}
          </AppText>
          <AppText variant="caption">{explainNoHoldover(dataset, query, result.reason)}</AppText>
        </View>
      </View>
    );
  }

  return (
    <View style={styles.summary}>
      <View style={styles.figureRow}>
        <ResultFigure
          result={result}
          authority={dataset.authority}
          isDegreeSpecificAllowed={query.isDegreeSpecificAllowed}
          isUnlocked={isUnlocked}
        />
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
      {result.cautions.map((caution) => (
        <InlineNotice key={caution} tone="warning" message={`Caution: ${CAUTION_TEXTS[caution]}`} />
      ))}
      {hasBlowingSnow && <InlineNotice tone="warning" message={`Caution: ${BLOWING_SNOW_CAUTION}`} />}
      {getProvenanceLimits(dataset.authority, result.kind === 'holdover' && result.isDegreeSpecific).map(
        (limit) => (
          <InlineNotice key={limit} tone="neutral" message={limit} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  figureRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  action: { flexGrow: 1 },
  noHoldover: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.xs },
  reason: { flex: 1 },
});
