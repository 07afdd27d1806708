import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { Authority, FluidType } from '../../services/dataset/vocabulary';
import type { DetailTarget } from '../../services/reference/referenceEntries';
import type { RootParamList } from '../navigation/routes';

export type ReferenceParamList = {
  ReferenceIndex: undefined;
  TableList: undefined;
  FluidList: undefined;
  ApplicationList: { fluidType: FluidType } | undefined;
  WeatherList: undefined;
  TermList: undefined;
  ReferenceDetail: DetailTarget & { authority: Authority };
};

export type ReferenceScreenProps<RouteName extends keyof ReferenceParamList> = StackScreenProps<
  ReferenceParamList,
  RouteName
>;

export function useReferenceNavigation(): StackNavigationProp<ReferenceParamList & RootParamList> {
  return useNavigation();
}
