import type { ReactElement } from 'react';

import type { RootScreenProps } from '../navigation/routes';
import { SubscriptionView } from './SubscriptionView';

export function SubscriptionScreen({ navigation }: RootScreenProps<'Subscription'>): ReactElement {
  return <SubscriptionView onBack={navigation.goBack} />;
}
