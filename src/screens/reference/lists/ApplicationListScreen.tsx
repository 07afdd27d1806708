import { useState, type ReactElement } from 'react';

import { SegmentedControl, type Segment } from '../../../components/SegmentedControl';
import { formatTemperatureBand } from '../../../services/holdover/temperature';
import {
  APPLICATION_FILTER_BANDS,
  APPLICATION_METHOD_LABELS,
  APPLICATION_METHODS,
  filterApplicationGuidelines,
} from '../../../services/reference/application/applicationGuidelines';
import type { ApplicationMethod } from '../../../services/reference/application/applicationSteps';
import { SECTION_TITLES } from '../../../services/reference/indexEntries';
import { createApplicationEntry, findEntry } from '../../../services/reference/referenceEntries';
import type { ReferenceScreenProps } from '../referenceRoutes';
import { FluidTypeFilter } from './filterControls';
import { ListDetailScreen } from './ListDetailScreen';

const METHOD_SEGMENTS: Segment<ApplicationMethod | null>[] = [
  { value: null, label: 'Both', accessibilityLabel: 'Both methods' },
  ...APPLICATION_METHODS.map((value) => ({ value, label: APPLICATION_METHOD_LABELS[value] })),
];

/** Puts the band on two lines, such as "below −3" and "to −10 °C". */
function createBandSegment(band: string): Segment<string> {
  const bandText = formatTemperatureBand(band);
  const [label = bandText, detail] = bandText.split(/ (?=to |and )/);
  return { value: band, label, detail, accessibilityLabel: bandText };
}

const BAND_SEGMENTS: Segment<string | null>[] = [
  { value: null, label: 'All', detail: 'temperatures', accessibilityLabel: 'All temperatures' },
  ...APPLICATION_FILTER_BANDS.map(createBandSegment),
];

export function ApplicationListScreen({
  navigation,
  route,
}: ReferenceScreenProps<'ApplicationList'>): ReactElement {
  const [method, setMethod] = useState<ApplicationMethod | null>(null);
  const [fluidType, setFluidType] = useState(route.params?.fluidType ?? null);
  const [band, setBand] = useState<string | null>(null);
  const entries = filterApplicationGuidelines({ method, fluidType, band }).map(createApplicationEntry);

  return (
    <ListDetailScreen
      title={SECTION_TITLES.application}
      subtitle="FAA Tables 63 to 65"
      onBack={navigation.goBack}
      authority="FAA"
      filters={
        <>
          <SegmentedControl
            accessibilityLabel="Method"
            segments={METHOD_SEGMENTS}
            value={method}
            onChange={setMethod}
          />
          <FluidTypeFilter value={fluidType} onChange={setFluidType} />
          <SegmentedControl
            accessibilityLabel="Outside air temperature"
            segments={BAND_SEGMENTS}
            value={band}
            onChange={setBand}
            hasTwoColumns
            hasTiles
          />
        </>
      }
      entries={entries}
      resolveDetail={(openedTarget) => findEntry(entries, openedTarget) ?? entries[0]}
    />
  );
}
