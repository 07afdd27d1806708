import type { Segment } from '../../components/SegmentedControl';
import { FLAP_LABELS, ROTATION_SPEED_LABELS, WING_SURFACE_LABELS } from '../../services/aircraft/aircraft';
import type { FlapSetting, RotationSpeed, WingSurface } from '../../services/dataset/vocabulary';

/** The low and middle classes overlap as published (GI p. 11). */
export const ROTATION_SPEED_SEGMENTS: Segment<RotationSpeed>[] = [
  { value: 'high115', label: ROTATION_SPEED_LABELS.high115, detail: 'High speed' },
  { value: 'high100', label: ROTATION_SPEED_LABELS.high100, detail: 'High speed' },
  { value: 'middle', label: '80–100\u00a0kt', detail: ROTATION_SPEED_LABELS.middle },
  { value: 'low', label: '60–100\u00a0kt', detail: ROTATION_SPEED_LABELS.low },
];

export const WING_SURFACE_SEGMENTS: Segment<WingSurface>[] = [
  { value: 'aluminum', label: WING_SURFACE_LABELS.aluminum, detail: 'Or another metal' },
  { value: 'composite', label: WING_SURFACE_LABELS.composite, detail: 'Mostly or entirely' },
];

export const FLAP_SEGMENTS: Segment<FlapSetting>[] = [
  { value: 'retracted', label: FLAP_LABELS.retracted, detail: 'Until near take-off' },
  { value: 'extended', label: FLAP_LABELS.extended, detail: 'From before spraying' },
];

/** GI p. 35. */
export const FLAP_HINT =
  'Fluid runs off flaps or slats that are extended from spraying to take-off, so the shorter, adjusted tables apply.';
