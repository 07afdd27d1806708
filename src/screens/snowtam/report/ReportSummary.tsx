import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { CONTENT_STYLES } from '../../../components/theme/contentStyles';
import { SPACING } from '../../../components/theme/tokens';
import {
  formatAerodromes,
  formatFieldError,
  formatReportName,
} from '../../../services/runwayReport/readout/reportLabels';
import type { RunwayReport } from '../../../services/runwayReport/runwayReportTypes';
import { useReportAge } from '../useReportAge';
import { Observation } from './Observation';

interface ReportSummaryProps {
  report: RunwayReport;
  isSuperseded: boolean;
  showsAerodrome: boolean;
}

/** Names a report, and gives every reason not to rely on it. */
export function ReportSummary({ report, isSuperseded, showsAerodrome }: ReportSummaryProps): ReactElement {
  const { freshness } = useReportAge(report);
  const reportErrors = report.errors.filter(({ designator }) => designator === undefined);
  return (
    <View style={CONTENT_STYLES.stack}>
      {showsAerodrome && (
        <AppText role="heading" variant="title" style={styles.aerodrome}>
          {formatAerodromes([report])}
        </AppText>
      )}
      {report.status === 'cancellation' ? (
        <Banner
          tone="warning"
          icon="cancel"
          title={formatReportName(report)}
          message={`Cancels ${report.replacedSerialNumber ?? 'an earlier report'}. The conditions it quotes no longer apply.`}
        />
      ) : (
        <Card>
          <Observation title={formatReportName(report)} validity={report} />
        </Card>
      )}
      {freshness === 'expired' && (
        <Banner tone="error" title="Past its validity" message="Get a current report." />
      )}
      {isSuperseded && (
        <Banner
          tone="error"
          title="Superseded"
          message="A later report in this text replaces or cancels this one."
        />
      )}
      {report.format === 'legacySnowtam' && (
        <Banner tone="warning" title="Format used until 2021" message="It has no runway condition codes." />
      )}
      {reportErrors.length > 0 && (
        <Banner
          tone="error"
          title={reportErrors.map((error) => formatFieldError(error, report.format)).join('\n')}
        />
      )}
      {report.format === 'ficon' && report.movementArea !== null && (
        <Card title="Taxiway or apron report">
          <AppText variant="heading">{report.movementArea}</AppText>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  aerodrome: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});
