import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { InlineNotice } from '../../components/InlineNotice';
import { SPACING } from '../../components/theme/tokens';
import { formatAge, formatDayAndTime } from '../../services/clock/formatTime';
import type { MetarReport } from '../../services/metar/decodeMetar';
import { isObservationOld } from '../../services/metar/observationTime';

export function ReportHeader({ report, nowMs }: { report: MetarReport; nowMs: number }): ReactElement {
  const observedAtMs = report.observedAt.getTime();
  const isOld = isObservationOld(report.observedAt, nowMs);

  return (
    <Card>
      <View accessible style={styles.row}>
        <View style={styles.titles}>
          <AppText variant="heading">{report.station}</AppText>
          <AppText variant="caption" color="textSecondary">
            Observed {formatDayAndTime(observedAtMs)} UTC
          </AppText>
        </View>
        <Badge
          tone={isOld ? 'warning' : 'neutral'}
          icon="clock-outline"
          label={`${formatAge(nowMs - observedAtMs)} old`}
        />
      </View>
      {isOld && (
        <InlineNotice
          tone="warning"
          message="Old report. The weather may have changed: get the latest one."
        />
      )}
      {report.reportCount > 1 && (
        <InlineNotice tone="info" message={`The newest of ${report.reportCount} reports is used.`} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  titles: { flexGrow: 1, maxWidth: '100%' },
});
