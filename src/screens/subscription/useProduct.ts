import { useEffect, useState } from 'react';

import type { Product } from '../../services/billing/BillingService';
import { loadProduct } from '../../services/billing/billingThunks';
import { useAppDispatch } from '../../services/store/hooks';

type ProductState = { kind: 'loading' } | { kind: 'ready'; product: Product } | { kind: 'unavailable' };

/** Loads the product once per mount, so the caller is keyed by `season`. */
export function useProduct(season: string): { productState: ProductState; reloadProduct: () => void } {
  const dispatch = useAppDispatch();
  const [productState, setProductState] = useState<ProductState>({ kind: 'loading' });
  const isLoading = productState.kind === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    dispatch(loadProduct(season)).then((product) =>
      setProductState(product ? { kind: 'ready', product } : { kind: 'unavailable' }),
    );
  }, [dispatch, isLoading, season]);

  return { productState, reloadProduct: () => setProductState({ kind: 'loading' }) };
}
