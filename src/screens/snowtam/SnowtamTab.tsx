import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { renderNavigatorFrame, renderRouteFrame } from '../navigation/RouteFrame';
import { useStackOptions } from '../navigation/stackOptions';
import { DecodedReportScreen } from './DecodedReportScreen';
import { ReportEntryScreen } from './ReportEntryScreen';
import type { SnowtamParamList } from './snowtamRoutes';

const Stack = createStackNavigator<SnowtamParamList>();

export function SnowtamTab(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={useStackOptions()}
      layout={renderNavigatorFrame}
      screenLayout={renderRouteFrame}
    >
      <Stack.Screen name="ReportEntry" component={ReportEntryScreen} />
      <Stack.Screen name="DecodedReport" component={DecodedReportScreen} />
    </Stack.Navigator>
  );
}
