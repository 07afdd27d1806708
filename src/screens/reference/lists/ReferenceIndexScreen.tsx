import { useState, type ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { selectCalculatorDataset } from '../../../services/conditions/conditionsSelectors';
import { formatSeason } from '../../../services/dataset/edition';
import { listIndexEntries } from '../../../services/reference/indexEntries';
import { RUNWAY_MATRIX_ENTRY } from '../../../services/reference/referenceEntries';
import { loadSearchIndex, searchReference } from '../../../services/reference/searchReference';
import { useAppSelector } from '../../../services/store/hooks';
import { getSearchTerms } from '../../../services/text/searchText';
import { ListDetailScreen } from './ListDetailScreen';

export function ReferenceIndexScreen(): ReactElement {
  const dataset = useAppSelector(selectCalculatorDataset);
  const favouriteIds = useAppSelector((state) => state.fluids.favouriteIds);
  const [searchQuery, setSearchQuery] = useState('');
  const hasSearchTerms = getSearchTerms(searchQuery).length > 0;

  return (
    <ListDetailScreen
      title="Reference"
      subtitle={`${dataset.authority} · ${formatSeason(dataset.edition.season)}`}
      authority={dataset.authority}
      search={{
        placeholder: 'Search the reference',
        value: searchQuery,
        onChangeText: setSearchQuery,
        onFocus: () => loadSearchIndex(dataset),
      }}
      entries={
        hasSearchTerms ? searchReference(dataset, searchQuery) : listIndexEntries(dataset, favouriteIds)
      }
      resolveDetail={(openedTarget) => openedTarget ?? RUNWAY_MATRIX_ENTRY}
      hasIcons
      emptyState={
        <EmptyState
          icon="magnify"
          title="No matches"
          message="Try fewer words, or a brand, a term, a METAR code or a table number."
        />
      }
    />
  );
}
