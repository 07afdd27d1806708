import { createStackNavigator, type StackScreenProps } from '@react-navigation/stack';
import { useState, type ComponentType, type ReactElement } from 'react';

import { Panes } from '../../components/Panes';
import { useLayout } from '../../components/useLayout';
import { renderNavigatorFrame, renderRouteFrame } from '../navigation/RouteFrame';
import { useStackOptions } from '../navigation/stackOptions';
import { SubscriptionView } from '../subscription/SubscriptionView';
import { AboutPage } from './AboutPage';
import { AircraftPage } from './AircraftPage';
import { AlertsPage } from './AlertsPage';
import { GuidelinesPage } from './GuidelinesPage';
import { OperatorPage } from './OperatorPage';
import { SettingsIndex } from './SettingsIndex';
import type { SettingsPageName, SettingsPageProps, SettingsParamList } from './settingsRoutes';
import { UnitsPage } from './UnitsPage';

const Stack = createStackNavigator<SettingsParamList>();

const PAGES: Record<SettingsPageName, ComponentType<SettingsPageProps>> = {
  operator: OperatorPage,
  guidelines: GuidelinesPage,
  aircraft: AircraftPage,
  alerts: AlertsPage,
  units: UnitsPage,
  subscription: SubscriptionView,
  about: AboutPage,
};

/** A tablet has two panes in both orientations, so rotating it keeps the open page. */
function SettingsHome({ navigation }: StackScreenProps<SettingsParamList, 'SettingsHome'>): ReactElement {
  const { isTablet, hasTwoPanes } = useLayout();
  const [selectedPageName, setSelectedPageName] = useState<SettingsPageName>('operator');
  const SelectedPage = PAGES[selectedPageName];

  function openPage(pageName: SettingsPageName): void {
    if (isTablet) setSelectedPageName(pageName);
    else navigation.navigate('SettingsPage', { pageName });
  }

  return (
    <Panes
      primaryFraction={hasTwoPanes ? 0.36 : 0.43}
      primary={<SettingsIndex selectedPageName={isTablet ? selectedPageName : null} onOpenPage={openPage} />}
      secondary={isTablet && <SelectedPage />}
    />
  );
}

function SettingsPage({
  navigation,
  route,
}: StackScreenProps<SettingsParamList, 'SettingsPage'>): ReactElement {
  const Page = PAGES[route.params.pageName];
  return <Page onBack={navigation.goBack} />;
}

export function SettingsTab(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={useStackOptions()}
      layout={renderNavigatorFrame}
      screenLayout={renderRouteFrame}
    >
      <Stack.Screen name="SettingsHome" component={SettingsHome} />
      <Stack.Screen name="SettingsPage" component={SettingsPage} />
    </Stack.Navigator>
  );
}
