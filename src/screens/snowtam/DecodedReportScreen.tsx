import { useEffect, type ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { useLayout } from '../../components/useLayout';
import { useAppSelector } from '../../services/store/hooks';
import { getDecodeHeader } from './getDecodeHeader';
import { ReportList } from './report/ReportList';
import type { SnowtamScreenProps } from './snowtamRoutes';

export function DecodedReportScreen({
  navigation,
}: SnowtamScreenProps<'DecodedReport'>): ReactElement | null {
  const decode = useAppSelector((state) => state.decodeHistory.openDecode);
  const { hasTwoPanes } = useLayout();

  // After a rotation to landscape, the entry screen shows the same decode in its second pane.
  useEffect(() => {
    if (hasTwoPanes) navigation.popTo('ReportEntry');
  }, [hasTwoPanes, navigation]);

  if (!decode) return null;
  return (
    <Screen {...getDecodeHeader(decode)} onBack={navigation.goBack}>
      <ReportList decode={decode} />
    </Screen>
  );
}
