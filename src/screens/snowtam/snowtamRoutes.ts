import type { StackScreenProps } from '@react-navigation/stack';

export type SnowtamParamList = {
  ReportEntry: undefined;
  DecodedReport: undefined;
};

export type SnowtamScreenProps<RouteName extends keyof SnowtamParamList> = StackScreenProps<
  SnowtamParamList,
  RouteName
>;
