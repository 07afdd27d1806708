import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useRootNavigation } from '../navigation/routes';

export function StartTimerButton(): ReactElement {
  const navigation = useRootNavigation();
  return <Button label="Start timer" icon="play" onPress={() => navigation.navigate('StartTimerSheet')} />;
}
