import type { ComponentProps, ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import type { StoreOutcome } from '../../services/billing/billingSlice';
import { useAnnouncement } from '../shared/useAnnouncement';

const BANNERS: Record<StoreOutcome, ComponentProps<typeof Banner>> = {
  purchased: { tone: 'success', title: 'Purchase complete' },
  restored: { tone: 'success', title: 'Purchase restored' },
  pending: {
    tone: 'info',
    icon: 'clock-outline',
    title: 'Waiting for approval',
    message: 'The times unlock as soon as the store confirms the purchase.',
  },
  cancelled: { tone: 'neutral', title: 'Purchase cancelled', message: 'Nothing has changed.' },
  refused: {
    tone: 'error',
    title: 'Purchase refused',
    message: 'Check the payment method and restrictions of your store account.',
  },
  notFound: {
    tone: 'warning',
    title: 'No purchase found',
    message: 'This store account has no active purchase for this season.',
  },
  unavailable: {
    tone: 'warning',
    icon: 'cloud-off-outline',
    title: 'Store unavailable, try again',
    message: 'Check your connection.',
  },
};

export function StoreOutcomeBanner({ outcome }: { outcome: StoreOutcome }): ReactElement {
  useAnnouncement(BANNERS[outcome].title);
  return <Banner {...BANNERS[outcome]} />;
}
