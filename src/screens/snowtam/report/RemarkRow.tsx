import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Icon, type IconName } from '../../../components/Icon';
import { SPACING } from '../../../components/theme/tokens';
import { isNotice } from '../../../services/runwayReport/remarks/runwayNotices';
import type { Remark, RemarkKind } from '../../../services/runwayReport/runwayReportTypes';
import { useRowStyles } from './useRowStyles';

const REMARK_ICONS: Record<RemarkKind, IconName> = {
  closed: 'close-octagon',
  shortened: 'arrow-collapse-horizontal',
  downgraded: 'arrow-down-bold',
  upgraded: 'arrow-up-bold',
  treatment: 'spray',
  sand: 'grain',
  driftingSnow: 'weather-windy',
  snowbank: 'image-filter-hdr-outline',
  caution: 'alert-outline',
  friction: 'gauge',
  schedule: 'clock-outline',
  freeText: 'information-outline',
};

export function RemarkRow({ remark }: { remark: Remark }): ReactElement {
  const rowStyles = useRowStyles();
  const icon = REMARK_ICONS[remark.kind];
  if (isNotice(remark)) {
    return <Banner tone={remark.kind === 'closed' ? 'error' : 'warning'} icon={icon} title={remark.text} />;
  }
  return (
    <View style={[rowStyles.divided, styles.row]}>
      <Icon name={icon} color="textSecondary" />
      <AppText style={styles.text}>{remark.text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, paddingVertical: SPACING.xs / 2 },
});
