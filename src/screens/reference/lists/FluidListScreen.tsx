import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { NoMatchingFluid } from '../../../components/NoMatchingFluid';
import type { Fluid } from '../../../services/dataset/datasetFile';
import { selectDataset } from '../../../services/dataset/datasetSelectors';
import type { FluidType } from '../../../services/dataset/vocabulary';
import { searchFluids } from '../../../services/fluids/searchFluids';
import { formatExpiredTestData } from '../../../services/reference/fluidFacts';
import { SECTION_TITLES } from '../../../services/reference/indexEntries';
import { createFluidEntry, findEntry, type DetailEntry } from '../../../services/reference/referenceEntries';
import { useAppSelector } from '../../../services/store/hooks';
import type { ReferenceScreenProps } from '../referenceRoutes';
import { useCalculatorAuthority } from '../useCalculatorAuthority';
import { useCurrentDate } from '../useCurrentDate';
import { AuthorityFilter, FluidTypeFilter } from './filterControls';
import { ListDetailScreen } from './ListDetailScreen';

function createDatedFluidEntry(fluid: Fluid, currentDate: string): DetailEntry {
  const entry = createFluidEntry(fluid);
  const expiryText = formatExpiredTestData(fluid, currentDate);
  return expiryText ? { ...entry, subtitle: `${entry.subtitle}\n${expiryText}` } : entry;
}

export function FluidListScreen({ navigation }: ReferenceScreenProps<'FluidList'>): ReactElement {
  const [authority, setAuthority] = useState(useCalculatorAuthority());
  const [fluidType, setFluidType] = useState<FluidType | null>(null);
  const [searchQuery, setSearchQuery] = useState('');
  const { fluids, edition } = useAppSelector((state) => selectDataset(state, authority));
  const currentDate = useCurrentDate();

  const entriesOfType = useMemo(
    () =>
      fluids
        .filter((fluid) => fluidType === null || fluid.type === fluidType)
        .map((fluid) => createDatedFluidEntry(fluid, currentDate)),
    [fluids, fluidType, currentDate],
  );
  const matchingIds = new Set(searchFluids(fluids, searchQuery).map((fluid) => fluid.id));
  const entries = entriesOfType.filter((entry) => matchingIds.has(entry.id));

  return (
    <ListDetailScreen
      title={SECTION_TITLES.fluids}
      subtitle={`${entries.length} of ${fluids.length} on the ${edition.publisher} list`}
      onBack={navigation.goBack}
      authority={authority}
      search={{ placeholder: 'Search brand or maker', value: searchQuery, onChangeText: setSearchQuery }}
      filters={
        <>
          <AuthorityFilter value={authority} onChange={setAuthority} />
          <FluidTypeFilter value={fluidType} onChange={setFluidType} />
        </>
      }
      entries={entries}
      resolveDetail={(openedTarget) => findEntry(entriesOfType, openedTarget) ?? entriesOfType[0]}
      emptyState={
        matchingIds.size > 0 ? (
          <EmptyState
            icon="filter-outline"
            title={`No Type ${fluidType} fluid matches`}
            message="A fluid of another type does."
          >
            <Button variant="secondary" label="Show all types" onPress={() => setFluidType(null)} />
          </EmptyState>
        ) : (
          <NoMatchingFluid />
        )
      }
    />
  );
}
