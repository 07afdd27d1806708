import type {
  FlapSetting,
  FluidType,
  Intensity,
  Mixture,
  RotationSpeed,
  Weather,
  WingSurface,
} from '../dataset/vocabulary';

export interface Conditions {
  weather: Weather;
  /** null for weather without intensities. */
  intensity: Intensity | null;
  temperatureC: number;
}

export interface FluidSelection {
  fluidType: FluidType;
  /** null selects the generic table. */
  fluidId: string | null;
  /** null for Type I. */
  mixture: Mixture | null;
}

export interface AircraftConfiguration {
  flaps: FlapSetting;
  wingSurface: WingSurface;
  rotationSpeed: RotationSpeed;
}

/** Everything in a query except the fluid. */
export interface Situation extends Conditions, AircraftConfiguration {
  isDegreeSpecificAllowed: boolean;
}

export type HoldoverQuery = Situation & FluidSelection;

export const NO_HOLDOVER_REASONS = [
  'temperatureOutOfRange',
  'weatherNotCovered',
  'brandRequired',
  'mixtureNotListed',
  'belowLout',
  'fluidNotValidated',
  'noMatchingRow',
  'rotationSpeedTooLow',
  'temperatureRestriction',
] as const;
export type NoHoldoverReason = (typeof NO_HOLDOVER_REASONS)[number];

export const CAUTIONS = ['someTypeIBelowLout', 'speedClassNotTested', 'notForColdSoakedWing'] as const;
export type Caution = (typeof CAUTIONS)[number];

export interface TableSource {
  table: string;
  page: string;
}

export interface HoldoverTime {
  kind: 'holdover';
  minMinutes: number;
  maxMinutes: number;
  isDegreeSpecific: boolean;
  source: TableSource;
  /** The temperature band of the printed row. */
  band: string;
  cautions: Caution[];
}

export interface AllowanceTime {
  kind: 'allowance';
  allowanceMinutes: number;
  source: TableSource;
  /** The temperature band of the printed column. */
  band: string;
  cautions: Caution[];
}

export interface NoHoldover {
  kind: 'noHoldover';
  reason: NoHoldoverReason;
}

export type TimedResult = HoldoverTime | AllowanceTime;
export type HoldoverResult = TimedResult | NoHoldover;
