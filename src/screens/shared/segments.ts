import type { Segment } from '../../components/SegmentedControl';
import {
  AUTHORITIES,
  FLUID_TYPES,
  type Authority,
  type FluidType,
  type Lighting,
} from '../../services/dataset/vocabulary';

export const AUTHORITY_SEGMENTS: Segment<Authority>[] = AUTHORITIES.map((value) => ({ value, label: value }));

export const FLUID_TYPE_SEGMENTS: Segment<FluidType>[] = FLUID_TYPES.map((value) => ({
  value,
  label: value,
  accessibilityLabel: `Type ${value}`,
}));

export const LIGHTING_SEGMENTS: Segment<Lighting>[] = [
  { value: 'day', label: 'Day' },
  { value: 'night', label: 'Night' },
];
