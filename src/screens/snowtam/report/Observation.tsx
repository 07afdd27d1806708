import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { formatReportTime } from '../../../services/runwayReport/reportTime';
import type { Validity } from '../../../services/runwayReport/runwayReportTypes';
import { useReportAge } from '../useReportAge';
import { useRowStyles } from './useRowStyles';

/** The time, validity and age of a report or of one runway. */
export function Observation({ title, validity }: { title?: string; validity: Validity }): ReactElement {
  const rowStyles = useRowStyles();
  const { label, tone, icon, freshness } = useReportAge(validity);
  const { observedAt, expiresAt } = validity;
  return (
    <View accessible style={rowStyles.spread}>
      <View style={styles.texts}>
        {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
        <AppText variant="caption" color="textSecondary">
          {observedAt === null ? 'No observation time' : `Observed ${formatReportTime(observedAt)}`}
        </AppText>
        {expiresAt !== null && (
          <AppText variant="caption" color={freshness === 'expired' ? 'statusExpired' : 'textSecondary'}>
            {freshness === 'expired' ? 'Expired' : 'Valid until'} {formatReportTime(expiresAt)}
          </AppText>
        )}
      </View>
      <Badge label={label} tone={tone} icon={icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flexGrow: 1, flexBasis: 168 },
});
