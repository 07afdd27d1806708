import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import type { Fluid } from '../../services/dataset/datasetFile';
import { toggleFavouriteFluid } from '../../services/fluids/fluidsSlice';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';

export function FavouriteButton({ fluid }: { fluid: Fluid }): ReactElement {
  const dispatch = useAppDispatch();
  const isFavourite = useAppSelector((state) => state.fluids.favouriteIds.includes(fluid.id));
  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? 'primary' : 'textSecondary'}
      accessibilityLabel={
        isFavourite ? `Remove ${fluid.name} from favourites` : `Add ${fluid.name} to favourites`
      }
      onPress={() => dispatch(toggleFavouriteFluid(fluid.id))}
    />
  );
}
