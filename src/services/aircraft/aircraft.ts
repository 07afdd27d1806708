import { z } from 'zod';

import {
  FLAP_SETTINGS,
  ROTATION_SPEEDS,
  WING_SURFACES,
  type FlapSetting,
  type RotationSpeed,
  type WingSurface,
} from '../dataset/vocabulary';
import type { AircraftConfiguration } from '../holdover/holdoverTypes';

export const aircraftSchema = z.object({
  id: z.string(),
  name: z.string(),
  flaps: z.enum(FLAP_SETTINGS),
  wingSurface: z.enum(WING_SURFACES),
  rotationSpeed: z.enum(ROTATION_SPEEDS),
});
export type Aircraft = z.infer<typeof aircraftSchema>;

export const FLAP_LABELS: Record<FlapSetting, string> = {
  retracted: 'Flaps\u00a0up',
  extended: 'Flaps\u00a0extended',
};

export const WING_SURFACE_LABELS: Record<WingSurface, string> = {
  aluminum: 'Aluminium',
  composite: 'Composite',
};

export const ROTATION_SPEED_LABELS: Record<RotationSpeed, string> = {
  low: 'Low speed',
  middle: 'Middle speed',
  high100: '100–114\u00a0kt',
  high115: '≥\u00a0115\u00a0kt',
};

/** Returns for example "Flaps up · aluminium · ≥ 115 kt". */
export function formatAircraftConfiguration({
  flaps,
  wingSurface,
  rotationSpeed,
}: AircraftConfiguration): string {
  const details = `${WING_SURFACE_LABELS[wingSurface]} · ${ROTATION_SPEED_LABELS[rotationSpeed]}`;
  return `${FLAP_LABELS[flaps]} · ${details.toLowerCase()}`;
}
