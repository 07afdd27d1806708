import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Footnote } from '../../../components/Footnote';
import { Card } from '../../../components/Card';
import { Screen } from '../../../components/Screen';
import { SectionLabel } from '../../../components/SectionLabel';
import { getStatusFill, SPACING, TOUCH_TARGET } from '../../../components/theme/tokens';
import { useTheme } from '../../../components/theme/useTheme';
import { useSelectionStyle } from '../../../components/useSelectionStyle';
import {
  RUNWAY_MATRIX_ROWS,
  RUNWAY_MATRIX_RULES,
  RUNWAY_MATRIX_SOURCE,
  type RunwayMatrixRow,
} from '../../../services/reference/runwayMatrix';
import { BRAKING_ACTION_LABELS } from '../../../services/runwayReport/brakingAction';
import { CONDITION_CODE_COLORS } from '../../snowtam/conditionCodeColors';
import { AutoScrollContent } from '../AutoScrollContent';
import { BulletList } from './BulletList';

interface RunwayMatrixProps {
  /** The code to highlight. */
  reportedCode?: number;
  onBack?: () => void;
}

function MatrixRow({
  row: { conditionCode, surfaces },
  isReported,
}: {
  row: RunwayMatrixRow;
  isReported: boolean;
}): ReactElement {
  const getSelectionStyle = useSelectionStyle();
  const { fill, onFill } = getStatusFill(useTheme(), CONDITION_CODE_COLORS[conditionCode]);
  const brakingAction = BRAKING_ACTION_LABELS[conditionCode];
  return (
    <Card style={getSelectionStyle(isReported)}>
      <View
        accessible
        aria-label={`${isReported ? 'Reported code' : 'Code'} ${conditionCode}, braking ${brakingAction.toLowerCase()}. ${surfaces.join('. ')}`}
        style={styles.row}
      >
        <View style={[styles.code, { backgroundColor: fill }]}>
          <AppText variant="title" style={{ color: onFill }}>
            {conditionCode}
          </AppText>
        </View>
        <View style={styles.texts}>
          <View style={styles.heading}>
            <AppText variant="bodyStrong">{brakingAction}</AppText>
            {isReported && (
              <AppText variant="label" color="primary">
                Reported
              </AppText>
            )}
          </View>
          <BulletList texts={surfaces} />
        </View>
      </View>
    </Card>
  );
}

export function RunwayMatrix({ reportedCode, onBack }: RunwayMatrixProps): ReactElement {
  const [reportedRowBottom, setReportedRowBottom] = useState<number | null>(null);

  function handleReportedRowLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setReportedRowBottom(layout.y + layout.height);
  }

  return (
    <Screen title="Runway codes" subtitle="Condition assessment matrix (RCAM)" onBack={onBack}>
      <AutoScrollContent targetBottom={reportedRowBottom}>
        <SectionLabel style={styles.legend}>Code, braking action and surface</SectionLabel>
        {RUNWAY_MATRIX_ROWS.map((row) => {
          const isReported = row.conditionCode === reportedCode;
          return (
            <View key={row.conditionCode} onLayout={isReported ? handleReportedRowLayout : undefined}>
              <MatrixRow row={row} isReported={isReported} />
            </View>
          );
        })}
        <Card title="How codes are assigned">
          <BulletList texts={RUNWAY_MATRIX_RULES} />
        </Card>
        <Footnote>{RUNWAY_MATRIX_SOURCE}</Footnote>
      </AutoScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  legend: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md },
  code: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET.minimum,
    borderRadius: SPACING.sm,
  },
  texts: { flex: 1, gap: SPACING.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
