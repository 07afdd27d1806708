import type { NavigatorScreenParams } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { Aircraft } from '../../services/aircraft/aircraft';
import type { ConditionsTarget } from '../../services/conditions/conditionsInput';
import type { Authority } from '../../services/dataset/vocabulary';
import type { HoldoverQuery } from '../../services/holdover/holdoverTypes';
import type { LicenceNotice } from '../../services/licences/LicenceNotice';

export type TabParamList = {
  HoldoverTab: undefined;
  TimerTab: undefined;
  SnowtamTab: undefined;
  ReferenceTab: undefined;
  SettingsTab: undefined;
};

/** Screens that more than one tab opens, and every sheet. A tab's own screens are in that tab's stack. */
export type RootParamList = {
  Disclaimer: undefined;
  AircraftSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Metar: { target: ConditionsTarget };
  SnowIntensity: { target: ConditionsTarget };
  /** `query` highlights the cell that it reads. */
  TableViewer: { authority: Authority; table: string; query?: HoldoverQuery };
  RunwayMatrix: { conditionCode?: number } | undefined;
  Subscription: undefined;
  WeatherChange: undefined;
  TimerLog: { sessionId: string } | undefined;
  LogEntry: { sessionId: string };

  AircraftFormSheet: { aircraft: Aircraft } | undefined;
  AircraftSheet: undefined;
  BrandSheet: undefined;
  LeadTimesSheet: undefined;
  LicencesSheet: undefined;
  LicenceTextSheet: LicenceNotice;
  OpsEmailSheet: undefined;
  EditStartSheet: undefined;
  ReportDetailsSheet: { sessionId: string };
  ResultSheet: undefined;
  SnowRateSheet: { target: ConditionsTarget };
  StartTimerSheet: undefined;
  WeatherSheet: { target: ConditionsTarget };
};

export type RootScreenProps<RouteName extends keyof RootParamList> = StackScreenProps<
  RootParamList,
  RouteName
>;

/** Works on every screen, because an action that a nested navigator cannot handle goes to its parent. */
export function useRootNavigation(): StackNavigationProp<RootParamList> {
  return useNavigation();
}
