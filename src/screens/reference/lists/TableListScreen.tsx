import { useMemo, useState, type ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { FLAP_LABELS } from '../../../services/aircraft/aircraft';
import { selectCurrentAircraft } from '../../../services/aircraft/aircraftSlice';
import { selectDataset } from '../../../services/dataset/datasetSelectors';
import { formatSeason } from '../../../services/dataset/edition';
import { FLAP_SETTINGS, type FlapSetting } from '../../../services/dataset/vocabulary';
import { SECTION_TITLES } from '../../../services/reference/indexEntries';
import { createTableEntry, findEntry, getEntryKey } from '../../../services/reference/referenceEntries';
import { searchReference } from '../../../services/reference/searchReference';
import { listTables } from '../../../services/reference/tables/tableCatalogue';
import { useAppSelector } from '../../../services/store/hooks';
import type { ReferenceScreenProps } from '../referenceRoutes';
import { useCalculatorAuthority } from '../useCalculatorAuthority';
import { AuthorityFilter } from './filterControls';
import { ListDetailScreen } from './ListDetailScreen';

const FLAP_SEGMENTS = FLAP_SETTINGS.map((value) => ({ value, label: FLAP_LABELS[value] }));

export function TableListScreen({ navigation }: ReferenceScreenProps<'TableList'>): ReactElement {
  const aircraftFlaps = useAppSelector((state) => selectCurrentAircraft(state)?.flaps);
  const [authority, setAuthority] = useState(useCalculatorAuthority());
  const [flaps, setFlaps] = useState<FlapSetting>(aircraftFlaps ?? 'retracted');
  const [searchQuery, setSearchQuery] = useState('');
  const dataset = useAppSelector((state) => selectDataset(state, authority));

  const entriesForFlaps = useMemo(
    () =>
      listTables(dataset)
        .filter((table) => table.flaps === flaps)
        .map(createTableEntry),
    [dataset, flaps],
  );
  const matchingKeys =
    searchQuery === '' ? null : new Set(searchReference(dataset, searchQuery).map(getEntryKey));

  return (
    <ListDetailScreen
      title={SECTION_TITLES.tables}
      subtitle={`${dataset.edition.publisher} · ${formatSeason(dataset.edition.season)}`}
      onBack={navigation.goBack}
      authority={authority}
      search={{ placeholder: 'Search brand or number', value: searchQuery, onChangeText: setSearchQuery }}
      filters={
        <>
          <AuthorityFilter value={authority} onChange={setAuthority} />
          <SegmentedControl
            accessibilityLabel="Flaps"
            segments={FLAP_SEGMENTS}
            value={flaps}
            onChange={setFlaps}
          />
        </>
      }
      entries={entriesForFlaps.filter((entry) => matchingKeys?.has(getEntryKey(entry)) ?? true)}
      resolveDetail={(openedTarget) => findEntry(entriesForFlaps, openedTarget) ?? entriesForFlaps[0]}
      emptyState={
        <EmptyState
          icon="magnify"
          title="No table matches"
          message="Check the spelling and the flap setting. Type I brands share the Type I tables."
        />
      }
    />
  );
}
