import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createNavigationTheme } from '../../components/theme/libraryThemes';
import { useTheme } from '../../components/theme/useTheme';
import { AircraftFormSheet } from '../aircraft/AircraftFormSheet';
import { AircraftSheet } from '../aircraft/AircraftSheet';
import { SnowRateSheet } from '../conditions/SnowRateSheet';
import { WeatherSheet } from '../conditions/WeatherSheet';
import { AircraftSetupScreen } from '../firstLaunch/AircraftSetupScreen';
import { DisclaimerScreen } from '../firstLaunch/DisclaimerScreen';
import { useFirstLaunchStep } from '../firstLaunch/useFirstLaunchStep';
import { BrandSheet } from '../holdover/BrandSheet';
import { ResultSheet } from '../holdover/ResultSheet';
import { MetarScreen } from '../metar/MetarScreen';
import { RunwayMatrixScreen } from '../reference/RunwayMatrixScreen';
import { TableViewerScreen } from '../reference/TableViewerScreen';
import { LeadTimesSheet } from '../settings/LeadTimesSheet';
import { LicencesSheet } from '../settings/LicencesSheet';
import { LicenceTextSheet } from '../settings/LicenceTextSheet';
import { OpsEmailSheet } from '../settings/OpsEmailSheet';
import { SnowIntensityScreen } from '../snowIntensity/SnowIntensityScreen';
import { SubscriptionScreen } from '../subscription/SubscriptionScreen';
import { CountdownBar } from '../timer/CountdownBar';
import { LogEntryScreen } from '../timer/log/LogEntryScreen';
import { TimerLogScreen } from '../timer/log/TimerLogScreen';
import { ReportDetailsSheet } from '../timer/report/ReportDetailsSheet';
import { EditStartSheet } from '../timer/start/EditStartSheet';
import { StartTimerSheet } from '../timer/start/StartTimerSheet';
import { WeatherChangeScreen } from '../timer/weatherChange/WeatherChangeScreen';
import { renderNavigatorFrame, renderRouteFrame } from './RouteFrame';
import type { RootParamList } from './routes';
import { useSheetOptions, useStackOptions } from './stackOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootParamList>();

/** A screen that covers the tabs keeps the countdown bar, and stays clear of the home indicator. */
function FullScreenLayout({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ flex: 1, paddingBottom: insets.bottom }}>
      {children}
      <CountdownBar />
    </View>
  );
}

function renderFullScreen({ children }: { children: ReactNode }): ReactElement {
  return renderRouteFrame({ children: <FullScreenLayout>{children}</FullScreenLayout> });
}

/** With Metro's inline requires, `getComponent` defers a screen's module until the screen first opens. */
export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = createNavigationTheme(theme);
  const stackOptions = useStackOptions();
  const sheetOptions = useSheetOptions();
  const firstLaunchStep = useFirstLaunchStep();

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={stackOptions}
        layout={renderNavigatorFrame}
        screenLayout={renderRouteFrame}
      >
        {firstLaunchStep === 'Disclaimer' && (
          <Stack.Screen name="Disclaimer" component={DisclaimerScreen} layout={renderFullScreen} />
        )}
        {firstLaunchStep === 'AircraftSetup' && (
          <Stack.Screen name="AircraftSetup" component={AircraftSetupScreen} layout={renderFullScreen} />
        )}
        {firstLaunchStep === null && <Stack.Screen name="Tabs" component={TabNavigator} />}
        <Stack.Group screenLayout={renderFullScreen}>
          <Stack.Screen name="Metar" getComponent={() => MetarScreen} />
          <Stack.Screen name="SnowIntensity" getComponent={() => SnowIntensityScreen} />
          <Stack.Screen name="TableViewer" getComponent={() => TableViewerScreen} />
          <Stack.Screen name="RunwayMatrix" getComponent={() => RunwayMatrixScreen} />
          <Stack.Screen name="Subscription" getComponent={() => SubscriptionScreen} />
          <Stack.Screen name="WeatherChange" getComponent={() => WeatherChangeScreen} />
          <Stack.Screen name="TimerLog" getComponent={() => TimerLogScreen} />
          <Stack.Screen name="LogEntry" getComponent={() => LogEntryScreen} />
        </Stack.Group>
        <Stack.Group screenOptions={sheetOptions}>
          <Stack.Screen name="AircraftFormSheet" getComponent={() => AircraftFormSheet} />
          <Stack.Screen name="AircraftSheet" getComponent={() => AircraftSheet} />
          <Stack.Screen name="BrandSheet" getComponent={() => BrandSheet} />
          <Stack.Screen name="LeadTimesSheet" getComponent={() => LeadTimesSheet} />
          <Stack.Screen name="LicencesSheet" getComponent={() => LicencesSheet} />
          <Stack.Screen name="LicenceTextSheet" getComponent={() => LicenceTextSheet} />
          <Stack.Screen name="OpsEmailSheet" getComponent={() => OpsEmailSheet} />
          <Stack.Screen name="EditStartSheet" getComponent={() => EditStartSheet} />
          <Stack.Screen name="ReportDetailsSheet" getComponent={() => ReportDetailsSheet} />
          <Stack.Screen name="ResultSheet" getComponent={() => ResultSheet} />
          <Stack.Screen name="SnowRateSheet" getComponent={() => SnowRateSheet} />
          <Stack.Screen name="StartTimerSheet" getComponent={() => StartTimerSheet} />
          <Stack.Screen name="WeatherSheet" getComponent={() => WeatherSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
