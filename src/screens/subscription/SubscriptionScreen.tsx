import type { ReactElement } from 'react';

import { CenteredPanel } from '../../components/CenteredPanel';
import type { RootScreenProps } from '../navigation/routes';
import { SubscriptionView } from './SubscriptionView';

export function SubscriptionScreen({ navigation }: RootScreenProps<'Subscription'>): ReactElement {
  return (
    <CenteredPanel>
      <SubscriptionView onBack={navigation.goBack} />
    </CenteredPanel>
  );
}
