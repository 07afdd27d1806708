import type { ReactElement } from 'react';

import { SegmentedControl, type Segment } from '../../../components/SegmentedControl';
import type { Authority, FluidType } from '../../../services/dataset/vocabulary';
import { AUTHORITY_SEGMENTS, FLUID_TYPE_SEGMENTS } from '../../shared/segments';

interface FilterProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

const FLUID_TYPE_FILTER_SEGMENTS: Segment<FluidType | null>[] = [
  { value: null, label: 'All types' },
  ...FLUID_TYPE_SEGMENTS,
];

export function AuthorityFilter(filterProps: FilterProps<Authority>): ReactElement {
  return <SegmentedControl accessibilityLabel="Authority" segments={AUTHORITY_SEGMENTS} {...filterProps} />;
}

export function FluidTypeFilter(filterProps: FilterProps<FluidType | null>): ReactElement {
  return (
    <SegmentedControl
      accessibilityLabel="Fluid type"
      segments={FLUID_TYPE_FILTER_SEGMENTS}
      {...filterProps}
    />
  );
}
