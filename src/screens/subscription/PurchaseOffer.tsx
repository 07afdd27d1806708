import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { dismissStoreOutcome } from '../../services/billing/billingSlice';
import { purchaseProduct } from '../../services/billing/billingThunks';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { RestoreButton } from './RestoreButton';
import { StoreOutcomeBanner } from './StoreOutcomeBanner';
import { useProduct } from './useProduct';

export function PurchaseOffer({ season }: { season: string }): ReactElement {
  const dispatch = useAppDispatch();
  const request = useAppSelector((state) => state.billing.request);
  const requestOutcome = useAppSelector((state) => state.billing.outcome);
  const { productState, reloadProduct } = useProduct(season);
  const outcome = requestOutcome ?? (productState.kind === 'unavailable' ? 'unavailable' : null);

  function retryProduct(): void {
    dispatch(dismissStoreOutcome());
    reloadProduct();
  }

  return (
    <>
      {outcome && <StoreOutcomeBanner outcome={outcome} />}
      {productState.kind === 'ready' ? (
        <Button
          label={
            request === 'purchase' ? 'Waiting for the store' : `Subscribe for ${productState.product.price}`
          }
          isBusy={request === 'purchase'}
          isDisabled={request !== null}
          onPress={() => dispatch(purchaseProduct(productState.product))}
        />
      ) : (
        <Button
          label={productState.kind === 'loading' ? 'Loading the price' : 'Try again'}
          icon="refresh"
          isBusy={productState.kind === 'loading'}
          isDisabled={request !== null}
          onPress={retryProduct}
        />
      )}
      <RestoreButton season={season} isDisabled={productState.kind === 'loading'} />
    </>
  );
}
