import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { HoldoverTab } from '../holdover/HoldoverTab';
import { ReferenceTab } from '../reference/ReferenceTab';
import { SettingsTab } from '../settings/SettingsTab';
import { SnowtamTab } from '../snowtam/SnowtamTab';
import { TimerTab } from '../timer/TimerTab';
import { useAlertPressNavigation } from '../timer/useAlertPressNavigation';
import { renderNavigatorFrame, renderRouteFrame } from './RouteFrame';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useAlertPressNavigation();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      layout={renderNavigatorFrame}
      screenLayout={renderRouteFrame}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      <Tab.Screen name="HoldoverTab" component={HoldoverTab} />
      <Tab.Screen name="TimerTab" getComponent={() => TimerTab} />
      <Tab.Screen name="SnowtamTab" getComponent={() => SnowtamTab} />
      <Tab.Screen name="ReferenceTab" getComponent={() => ReferenceTab} />
      <Tab.Screen name="SettingsTab" getComponent={() => SettingsTab} />
    </Tab.Navigator>
  );
}
