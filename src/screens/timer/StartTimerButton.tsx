import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useLayout } from '../../components/useLayout';
import { useRootNavigation } from '../navigation/routes';

export function StartTimerButton(): ReactElement {
  const navigation = useRootNavigation();
  const { hasLargeText } = useLayout();
  return (
    <Button
      label="Start timer"
      icon={hasLargeText ? undefined : 'play'}
      onPress={() => navigation.navigate('StartTimerSheet')}
    />
  );
}
