import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Panes } from '../../components/Panes';
import { Screen } from '../../components/Screen';
import { useLayout } from '../../components/useLayout';
import { DecodedReportPane } from './DecodedReportPane';
import { HistoryList } from './history/HistoryList';
import { ReportInput } from './ReportInput';
import type { SnowtamScreenProps } from './snowtamRoutes';

export function ReportEntryScreen({ navigation }: SnowtamScreenProps<'ReportEntry'>): ReactElement {
  const { hasTwoPanes } = useLayout();

  function showOpenDecode(): void {
    Keyboard.dismiss();
    if (!hasTwoPanes) navigation.navigate('DecodedReport');
  }

  return (
    <Screen title="SNOWTAM" subtitle="Also US FICON and Canadian RSC">
      <Panes
        primary={
          <HistoryList header={<ReportInput onDecoded={showOpenDecode} />} onOpened={showOpenDecode} />
        }
        secondary={hasTwoPanes && <DecodedReportPane />}
      />
    </Screen>
  );
}
