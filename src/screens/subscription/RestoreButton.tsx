import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { restorePurchase } from '../../services/billing/billingThunks';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';

export function RestoreButton({
  season,
  isDisabled,
}: {
  season: string;
  isDisabled?: boolean;
}): ReactElement {
  const dispatch = useAppDispatch();
  const request = useAppSelector((state) => state.billing.request);
  return (
    <Button
      variant="secondary"
      label="Restore purchase"
      isBusy={request === 'restore'}
      isDisabled={isDisabled || request !== null}
      onPress={() => dispatch(restorePurchase(season))}
    />
  );
}
