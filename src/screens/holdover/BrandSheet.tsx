import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCell } from '../../components/ListCell';
import { ListRow } from '../../components/ListRow';
import { NoMatchingFluid } from '../../components/NoMatchingFluid';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { SPACING } from '../../components/theme/tokens';
import { VirtualList } from '../../components/VirtualList';
import { selectCalculatorDataset } from '../../services/conditions/conditionsSelectors';
import type { Fluid } from '../../services/dataset/datasetFile';
import { createBrandSelection } from '../../services/fluids/fluidSelection';
import { setFluidSelection } from '../../services/fluids/fluidsSlice';
import { searchFluids } from '../../services/fluids/searchFluids';
import type { FluidSelection } from '../../services/holdover/holdoverTypes';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import type { RootScreenProps } from '../navigation/routes';
import { FavouriteButton } from '../shared/FavouriteButton';

interface BrandRowProps {
  fluid: Fluid;
  selection: FluidSelection | null;
  onChoose: (selection: FluidSelection) => void;
}

function BrandRow({ fluid, selection, onChoose }: BrandRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      title={fluid.name}
      subtitle={`Type ${fluid.type} · ${fluid.manufacturer}`}
      isSelected={fluid.id === selection?.fluidId}
      onPress={() => onChoose(createBrandSelection(fluid, selection))}
      accessory={<FavouriteButton fluid={fluid} />}
    />
  );
}

/** Lists the brands of the chosen type, favourites first. A search covers every type. */
export function BrandSheet({ navigation }: RootScreenProps<'BrandSheet'>): ReactElement {
  const dispatch = useAppDispatch();
  const { fluids } = useAppSelector(selectCalculatorDataset);
  const { selection, favouriteIds } = useAppSelector((state) => state.fluids);
  // The order is fixed when the sheet opens, so that a tap on a star does not move the row.
  const [leadingIds] = useState(favouriteIds);
  const [searchQuery, setSearchQuery] = useState('');

  const listedType = searchQuery.trim() === '' ? selection?.fluidType : undefined;
  const matchingFluids = (
    listedType ? fluids.filter((fluid) => fluid.type === listedType) : searchFluids(fluids, searchQuery)
  ).sort((first, second) => Number(leadingIds.includes(second.id)) - Number(leadingIds.includes(first.id)));

  function chooseFluid(nextSelection: FluidSelection): void {
    dispatch(setFluidSelection(nextSelection));
    navigation.goBack();
  }

  const genericRow =
    selection && listedType && listedType !== 'III' ? (
      <ListCell isFirst isLast={false}>
        <ListRow
          role="radio"
          title="Generic"
          subtitle={`Any listed Type ${listedType} fluid`}
          isSelected={selection.fluidId === null}
          onPress={() => chooseFluid({ ...selection, fluidId: null })}
        />
      </ListCell>
    ) : null;

  return (
    <Sheet title="Fluid brand" isTall onClose={navigation.goBack}>
      <View style={styles.search}>
        <SearchField placeholder="Search brand or maker" value={searchQuery} onChangeText={setSearchQuery} />
      </View>
      <VirtualList
        scrollResetKey={searchQuery}
        data={matchingFluids}
        ListHeaderComponent={genericRow}
        ListEmptyComponent={<NoMatchingFluid />}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0 && !genericRow} isLast={index === matchingFluids.length - 1}>
            <BrandRow fluid={item} selection={selection} onChoose={chooseFluid} />
          </ListCell>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
