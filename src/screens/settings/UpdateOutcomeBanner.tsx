import type { ComponentProps, ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { selectPendingEdition } from '../../services/dataset/datasetSelectors';
import type { UpdateOutcome } from '../../services/dataset/datasetUpdateThunks';
import { PUBLISHERS } from '../../services/dataset/vocabulary';
import { useAppSelector } from '../../services/store/hooks';
import { useAnnouncement } from '../shared/useAnnouncement';

const BANNERS: Record<UpdateOutcome | 'deferred', ComponentProps<typeof Banner>> = {
  found: { tone: 'success', title: 'Guidelines updated', message: 'The new issue is now in use.' },
  deferred: {
    tone: 'info',
    icon: 'timer-outline',
    title: 'Update ready',
    message: 'It takes effect when you stop the running timer.',
  },
  none: {
    tone: 'info',
    title: 'No update available',
    message:
      'New tables come with app updates. The authority may revise them in mid-season, so check its page too.',
  },
  failed: {
    tone: 'error',
    title: 'Update failed',
    message: 'The current tables stay in use. Try again later.',
  },
  offline: {
    tone: 'warning',
    icon: 'cloud-off-outline',
    title: 'You are offline',
    message: 'Connect and try again.',
  },
};

export function UpdateOutcomeBanner({ outcome }: { outcome: UpdateOutcome }): ReactElement {
  const hasPendingEdition = useAppSelector((state) =>
    PUBLISHERS.some((publisher) => selectPendingEdition(state, publisher) !== null),
  );
  const bannerProps = BANNERS[outcome === 'found' && hasPendingEdition ? 'deferred' : outcome];
  useAnnouncement(bannerProps.title);
  return <Banner {...bannerProps} />;
}
