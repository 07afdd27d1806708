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
  {
    value: 'retracted',
    label: 'Up',
    detail: 'Until near take-off',
    accessibilityLabel: FLAP_LABELS.retracted,
  },
  {
    value: 'extended',
    label: 'Extended',
    detail: 'From before spraying',
    accessibilityLabel: FLAP_LABELS.extended,
  },
];

/** GI p. 35. */
export const FLAP_HINT =
  'Extended from spraying to take-off, they shed fluid sooner, so the shorter tables apply.';
