import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useOpenTab } from '../navigation/useOpenTab';

export function StartTimerButton(): ReactElement {
  const openTab = useOpenTab();
  return <Button label="Start timer" icon="play" onPress={() => openTab('TimerTab')} />;
}
