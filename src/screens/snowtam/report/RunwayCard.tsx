import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { BRAKING_ACTION_LABELS } from '../../../services/runwayReport/brakingAction';
import { setRunwayDirection } from '../../../services/runwayReport/history/decodeHistorySlice';
import { describeRunway } from '../../../services/runwayReport/readout/describeRunway';
import { formatFieldError } from '../../../services/runwayReport/readout/reportLabels';
import { isNotice } from '../../../services/runwayReport/remarks/runwayNotices';
import type { ReportedRunway, RunwayReport } from '../../../services/runwayReport/runwayReportTypes';
import { useAppDispatch, useAppSelector } from '../../../services/store/hooks';
import { Observation } from './Observation';
import { RemarkRow } from './RemarkRow';
import { RunwayDiagram } from './RunwayDiagram';
import { RunwaySections } from './RunwaySections';
import { useRowStyles } from './useRowStyles';

const CRITICAL_CODES = [0, 1] as const;

interface RunwayCardProps {
  runwayKey: string;
  runway: ReportedRunway;
  report: RunwayReport;
  /** In a briefing, the aerodrome's heading may have scrolled out of view. */
  showsAerodrome: boolean;
}

export function RunwayCard({ runwayKey, runway, report, showsAerodrome }: RunwayCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const rowStyles = useRowStyles();
  const isReversed = useAppSelector((state) => state.decodeHistory.reversedRunwayKeys.includes(runwayKey));
  const { designator, errors } = runway;
  const { sections: reportedSections, oppositeDesignator, width } = describeRunway(runway);
  const sections = isReversed ? [...reportedSections].reverse() : reportedSections;
  const notices = runway.remarks.filter(isNotice);
  const remarks = runway.remarks.filter((remark) => !isNotice(remark));
  const criticalCode = CRITICAL_CODES.find((code) =>
    sections.some(({ conditionCode }) => conditionCode === code),
  );
  const isClosed = notices.some(({ kind }) => kind === 'closed');
  const hasOwnTimes = runway.observedAt !== report.observedAt || runway.expiresAt !== report.expiresAt;

  return (
    <Card>
      <View style={rowStyles.spread}>
        <View>
          {showsAerodrome && (
            <AppText variant="label" color="textSecondary">
              {report.aerodrome}
            </AppText>
          )}
          <AppText role="heading" variant="heading">
            Runway {isReversed ? oppositeDesignator : designator}
          </AppText>
        </View>
        {oppositeDesignator !== null && (
          <SegmentedControl
            accessibilityLabel="Runway direction"
            segments={[
              { value: false, label: designator, accessibilityLabel: `Runway ${designator}` },
              { value: true, label: oppositeDesignator, accessibilityLabel: `Runway ${oppositeDesignator}` },
            ]}
            value={isReversed}
            onChange={(value) => dispatch(setRunwayDirection({ runwayKey, isReversed: value }))}
            style={styles.directionSwitch}
          />
        )}
      </View>
      {hasOwnTimes && <Observation validity={runway} />}
      {errors.map((error) => (
        <Banner key={error.field} tone="error" title={formatFieldError(error, report.format)} />
      ))}
      {notices.map((notice, index) => (
        <RemarkRow key={index} remark={notice} />
      ))}
      {criticalCode !== undefined && !isClosed && (
        <Banner
          tone="error"
          title={`Code ${criticalCode}: braking ${BRAKING_ACTION_LABELS[criticalCode].toLowerCase()}`}
        />
      )}
      <RunwayDiagram sections={sections} />
      <RunwaySections sections={sections} />
      {width && (
        <View accessible style={[rowStyles.spread, rowStyles.divided]}>
          <AppText variant="caption" color="textSecondary">
            {width.label}
          </AppText>
          <AppText variant="bodyStrong">{width.value}</AppText>
        </View>
      )}
      {remarks.map((remark, index) => (
        <RemarkRow key={index} remark={remark} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  directionSwitch: { minWidth: 128 },
});
