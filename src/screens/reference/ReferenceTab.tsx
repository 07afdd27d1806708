import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { renderNavigatorFrame, renderRouteFrame } from '../navigation/RouteFrame';
import { useStackOptions } from '../navigation/stackOptions';
import { ReferenceDetailScreen } from './details/ReferenceDetail';
import { ApplicationListScreen } from './lists/ApplicationListScreen';
import { TermListScreen, WeatherListScreen } from './lists/ArticleListScreens';
import { FluidListScreen } from './lists/FluidListScreen';
import { ReferenceIndexScreen } from './lists/ReferenceIndexScreen';
import { TableListScreen } from './lists/TableListScreen';
import type { ReferenceParamList } from './referenceRoutes';

const Stack = createStackNavigator<ReferenceParamList>();

export function ReferenceTab(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={useStackOptions()}
      layout={renderNavigatorFrame}
      screenLayout={renderRouteFrame}
    >
      <Stack.Screen name="ReferenceIndex" component={ReferenceIndexScreen} />
      <Stack.Screen name="TableList" getComponent={() => TableListScreen} />
      <Stack.Screen name="FluidList" getComponent={() => FluidListScreen} />
      <Stack.Screen name="ApplicationList" getComponent={() => ApplicationListScreen} />
      <Stack.Screen name="WeatherList" getComponent={() => WeatherListScreen} />
      <Stack.Screen name="TermList" getComponent={() => TermListScreen} />
      <Stack.Screen name="ReferenceDetail" getComponent={() => ReferenceDetailScreen} />
    </Stack.Navigator>
  );
}
