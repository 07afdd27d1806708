import type { ReactElement } from 'react';

import type { RootScreenProps } from '../navigation/routes';
import { RunwayMatrix } from './details/RunwayMatrix';

export function RunwayMatrixScreen({ navigation, route }: RootScreenProps<'RunwayMatrix'>): ReactElement {
  return <RunwayMatrix reportedCode={route.params?.conditionCode} onBack={navigation.goBack} />;
}
