import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Footnote } from '../../components/Footnote';
import { LogoHeading } from '../../components/LogoHeading';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { selectSubscriptionSeason } from '../../services/billing/billingSelectors';
import { dismissStoreOutcome } from '../../services/billing/billingSlice';
import { explainLapse, formatSubscriptionStatus } from '../../services/billing/subscriptionStatus';
import { selectCalculatorDataset } from '../../services/conditions/conditionsSelectors';
import { formatSeason } from '../../services/dataset/edition';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { OutdatedSeasonBanner } from '../shared/OutdatedSeasonBanner';
import { useIsSeasonUnlocked } from '../shared/useIsSeasonUnlocked';
import { IncludedFeatures } from './IncludedFeatures';
import { PurchaseOffer } from './PurchaseOffer';
import { RestoreButton } from './RestoreButton';
import { StoreOutcomeBanner } from './StoreOutcomeBanner';
import { useOpenHoldoverOnUnlock } from './useOpenHoldoverOnUnlock';

function SubscriberActions({ season }: { season: string }): ReactElement {
  const outcome = useAppSelector((state) => state.billing.outcome);
  return (
    <>
      {outcome && <StoreOutcomeBanner outcome={outcome} />}
      <RestoreButton season={season} />
    </>
  );
}

/** Both the gate and the Subscription page of the settings. */
export function SubscriptionView({ onBack }: { onBack?: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const season = useAppSelector(selectSubscriptionSeason);
  const { edition } = useAppSelector(selectCalculatorDataset);
  const entitlement = useAppSelector((state) => state.billing.entitlement);
  const isUnlocked = useIsSeasonUnlocked(season);

  useOpenHoldoverOnUnlock(isUnlocked);
  useFocusEffect(useCallback(() => () => dispatch(dismissStoreOutcome()), [dispatch]));

  return (
    <Screen
      title="Subscription"
      onBack={onBack}
      footer={
        isUnlocked ? <SubscriberActions season={season} /> : <PurchaseOffer key={season} season={season} />
      }
    >
      <ScrollContent>
        <OutdatedSeasonBanner edition={edition} />
        {entitlement && !isUnlocked && (
          <Banner tone="warning" title="Subscription ended" message={explainLapse(entitlement, season)} />
        )}
        <LogoHeading title={formatSeason(season)} subtitle="One payment, no automatic renewal">
          {isUnlocked && <Badge tone="success" label={formatSubscriptionStatus(entitlement, isUnlocked)} />}
        </LogoHeading>
        <IncludedFeatures />
        <Footnote>
          It unlocks this season’s tables for one year. SNOWTAM and Reference need no subscription.
        </Footnote>
      </ScrollContent>
    </Screen>
  );
}
