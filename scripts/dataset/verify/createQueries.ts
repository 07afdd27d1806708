import {
  ROTATION_SPEEDS,
  WING_SURFACES,
  type FlapSetting,
  type RotationSpeed,
  type SpeedClass,
  type WingSurface,
} from '../../../src/services/dataset/vocabulary';
import type { Conditions, FluidSelection, HoldoverQuery } from '../../../src/services/holdover/holdoverTypes';
import type {
  AllowanceRecord,
  DegreeSpecificRecord,
  EditionRecords,
  FluidRecord,
  HoldoverRecord,
} from '../edition/editionFormat';
import {
  getBandLimits,
  getExtremeTemperatures,
  getLoutLimits,
  getRestrictionLimits,
  type TemperatureLimits,
} from './temperatureLimits';

type Precipitation = Omit<Conditions, 'temperatureC'>;

/** Every input that one CSV row serves. */
interface RowScope {
  precipitations: Precipitation[];
  selections: FluidSelection[];
  flaps: FlapSetting;
  wingSurfaces: readonly WingSurface[];
  rotationSpeeds: readonly RotationSpeed[];
  limits: TemperatureLimits[];
  isDegreeSpecificAllowed: boolean;
}

export type RowQueries =
  { kind: 'reachable'; queries: HoldoverQuery[] } | { kind: 'unreachable'; reason: string };

const SPEED_CLASS_BY_ROTATION_SPEED: Record<RotationSpeed, SpeedClass> = {
  low: 'low',
  middle: 'middle',
  high100: 'high',
  high115: 'high',
};

function expandScope(scope: RowScope, fluids: FluidRecord[]): RowQueries {
  const { flaps, isDegreeSpecificAllowed } = scope;
  if (getExtremeTemperatures(scope.limits).length === 0) {
    return { kind: 'unreachable', reason: 'its band, restriction and the input range share no temperature' };
  }

  const usages = scope.selections.flatMap((selection) =>
    scope.rotationSpeeds.flatMap((rotationSpeed) => {
      const loutLimits = getLoutLimits(fluids, selection, SPEED_CLASS_BY_ROTATION_SPEED[rotationSpeed]);
      return loutLimits ? { selection, rotationSpeed, loutLimits } : [];
    }),
  );
  if (usages.length === 0) return { kind: 'unreachable', reason: 'no listed fluid and mixture uses it' };

  const queries: HoldoverQuery[] = [];
  for (const { selection, rotationSpeed, loutLimits } of usages) {
    for (const temperatureC of getExtremeTemperatures([...scope.limits, loutLimits])) {
      for (const wingSurface of scope.wingSurfaces) {
        const inputs = {
          temperatureC,
          flaps,
          wingSurface,
          rotationSpeed,
          isDegreeSpecificAllowed,
          ...selection,
        };
        queries.push(
          ...scope.precipitations.map(({ weather, intensity }) => ({ weather, intensity, ...inputs })),
        );
      }
    }
  }
  return queries.length > 0
    ? { kind: 'reachable', queries }
    : { kind: 'unreachable', reason: 'it is colder than the LOUT' };
}

function getPrecipitations({ weather, intensity }: Precipitation): Precipitation[] {
  if (weather === 'freezingRain') {
    // Very light or light snow with light rain reads this column (Tables p. 33).
    return [
      { weather, intensity },
      { weather: 'snowWithRain', intensity: 'veryLight' },
      { weather: 'snowWithRain', intensity: 'light' },
    ];
  }
  const servesEveryIntensity = intensity === null && weather.startsWith('snow');
  const intensities = servesEveryIntensity ? (['veryLight', 'light', 'moderate'] as const) : [intensity];
  return intensities.map((servedIntensity) => ({ weather, intensity: servedIntensity }));
}

/** Frost and Type I have generic tables only, which serve every brand. Type III requires a brand. */
function getFluidIds(record: HoldoverRecord, fluids: FluidRecord[]): (string | null)[] {
  if (record.weather !== 'activeFrost' && record.fluid_type !== 'I') return [record.fluid_id];
  const brandIds = new Set(
    fluids.filter((fluid) => fluid.fluid_type === record.fluid_type).map((fluid) => fluid.fluid_id),
  );
  return record.fluid_type === 'III' ? [...brandIds] : [null, ...brandIds];
}

function getHoldoverScope(record: HoldoverRecord, fluids: FluidRecord[]): RowScope {
  const { fluid_type: fluidType, mixture, speed_class: speedClass } = record;
  return {
    precipitations: getPrecipitations(record),
    selections: getFluidIds(record, fluids).map((fluidId) => ({ fluidType, fluidId, mixture })),
    flaps: record.flaps,
    wingSurfaces: record.wing_surface ? [record.wing_surface] : WING_SURFACES,
    rotationSpeeds: ROTATION_SPEEDS.filter(
      (speed) => speedClass === null || SPEED_CLASS_BY_ROTATION_SPEED[speed] === speedClass,
    ),
    limits: [getBandLimits(record.temperature_band_c), getRestrictionLimits(record.restriction)],
    isDegreeSpecificAllowed: false,
  };
}

export function createHoldoverQueries(record: HoldoverRecord, { fluids }: EditionRecords): RowQueries {
  return expandScope(getHoldoverScope(record, fluids), fluids);
}

/** A degree-specific time replaces a standard time, so it is reachable only where that one is. */
export function createDegreeSpecificQueries(
  record: DegreeSpecificRecord,
  { holdoverTimes, fluids }: EditionRecords,
): RowQueries {
  const degreeLimits = { warmestC: record.temperature_c, coldestC: record.temperature_c };
  const standardRecord = holdoverTimes.find(
    ({ table, mixture, weather, intensity, temperature_band_c: band }) =>
      table === record.standard_table &&
      mixture === record.mixture &&
      weather === record.weather &&
      (intensity === null || intensity === record.intensity) &&
      getExtremeTemperatures([getBandLimits(band), degreeLimits]).length > 0,
  );
  if (!standardRecord) return { kind: 'unreachable', reason: 'no standard time exists at its temperature' };

  const standardScope = getHoldoverScope(standardRecord, fluids);
  const scope = {
    ...standardScope,
    precipitations: getPrecipitations(record),
    limits: [...standardScope.limits, degreeLimits],
    isDegreeSpecificAllowed: true,
  };
  return expandScope(scope, fluids);
}

export function createAllowanceQueries(record: AllowanceRecord, { fluids }: EditionRecords): RowQueries {
  const scope: RowScope = {
    precipitations: getPrecipitations(record),
    selections: fluids
      .filter((fluid) => fluid.allowance_group === record.allowance_group && fluid.mixture === '100/0')
      .map((fluid) => ({ fluidType: fluid.fluid_type, fluidId: fluid.fluid_id, mixture: '100/0' })),
    flaps: record.flaps,
    wingSurfaces: WING_SURFACES,
    rotationSpeeds: record.min_rotation_speed_kt === 100 ? ['high100', 'high115'] : ['high115'],
    limits: [getBandLimits(record.temperature_band_c)],
    isDegreeSpecificAllowed: false,
  };
  return expandScope(scope, fluids);
}
