export const AUTHORITIES = ['FAA', 'EASA', 'TC'] as const;
export type Authority = (typeof AUTHORITIES)[number];

/** The authorities that publish tables. EASA directs operators to the FAA's. */
export const PUBLISHERS = ['FAA', 'TC'] as const;
export type Publisher = (typeof PUBLISHERS)[number];

export const FLUID_TYPES = ['I', 'II', 'III', 'IV'] as const;
export type FluidType = (typeof FLUID_TYPES)[number];

/** Fluid/water by volume, for Types II to IV. */
export const MIXTURES = ['100/0', '75/25', '50/50'] as const;
export type Mixture = (typeof MIXTURES)[number];

export const FLAP_SETTINGS = ['retracted', 'extended'] as const;
export type FlapSetting = (typeof FLAP_SETTINGS)[number];

export const WING_SURFACES = ['aluminum', 'composite'] as const;
export type WingSurface = (typeof WING_SURFACES)[number];

/** The three aerodynamic test classes (GI p. 11). */
export const SPEED_CLASSES = ['low', 'middle', 'high'] as const;
export type SpeedClass = (typeof SPEED_CLASSES)[number];

/** The high speed class is split because allowance times require 100 kt or 115 kt. */
export const ROTATION_SPEEDS = ['low', 'middle', 'high100', 'high115'] as const;
export type RotationSpeed = (typeof ROTATION_SPEEDS)[number];

/** Ordered from lightest to heaviest. */
export const INTENSITIES = ['veryLight', 'light', 'moderate', 'heavy'] as const;
export type Intensity = (typeof INTENSITIES)[number];

export const LIGHTINGS = ['day', 'night'] as const;
export type Lighting = (typeof LIGHTINGS)[number];

export const VISIBILITY_UNITS = ['SM', 'm'] as const;
export type VisibilityUnit = (typeof VISIBILITY_UNITS)[number];

export interface Visibility {
  value: number;
  unit: VisibilityUnit;
}

export const RESTRICTIONS = ['aboveZeroOnly', 'notBelowMinus10'] as const;
export type Restriction = (typeof RESTRICTIONS)[number];

export const ALLOWANCE_GROUPS = ['III', 'IV-EG', 'IV-PG'] as const;
export type AllowanceGroup = (typeof ALLOWANCE_GROUPS)[number];

/** Weather that has a column in the holdover tables. */
export const HOLDOVER_WEATHERS = [
  'activeFrost',
  'freezingFog',
  'snowWithFreezingFog',
  'snow',
  'freezingDrizzle',
  'freezingRain',
  'snowWithRain',
  'rainOnColdSoakedWing',
] as const;
export type HoldoverWeather = (typeof HOLDOVER_WEATHERS)[number];

/** Weather that has a row in the allowance tables. */
export const ICE_PELLET_WEATHERS = [
  'icePellets',
  'icePelletsWithSnow',
  'icePelletsWithFreezingDrizzle',
  'icePelletsWithDrizzle',
  'icePelletsWithFreezingRain',
  'icePelletsWithRain',
  'icePelletsWithFreezingRainAndSnow',
  'icePelletsWithRainAndSnow',
] as const;
export type IcePelletWeather = (typeof ICE_PELLET_WEATHERS)[number];

export const WEATHERS = [...HOLDOVER_WEATHERS, ...ICE_PELLET_WEATHERS, 'hail', 'otherMixture'] as const;
export type Weather = (typeof WEATHERS)[number];
