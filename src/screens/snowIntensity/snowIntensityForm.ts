import type { ConditionsInput } from '../../services/conditions/conditionsInput';
import type { VisibilityRow, VisibilityTable } from '../../services/dataset/datasetFile';
import { isInBand } from '../../services/dataset/temperatureBand';
import type { Lighting, Visibility, VisibilityUnit } from '../../services/dataset/vocabulary';
import { parseVisibility } from '../../services/holdover/parseVisibility';
import { findVisibilityCell, getVisibilityBands } from '../../services/holdover/visibilityGrid';
import { isSnowWeather } from '../../services/holdover/weather';

export interface SnowIntensityForm {
  visibilityText: string;
  unit: VisibilityUnit;
  lighting: Lighting | null;
  band: string | null;
}

interface DecodedIntensity {
  kind: 'decoded';
  visibility: Visibility;
  cell: VisibilityRow;
}

export type SnowIntensityResult =
  DecodedIntensity | { kind: 'incomplete'; missingInput: 'visibility' | 'lighting' | 'band' };

/** Starts from what the pilot has already entered in the conditions form. */
export function createInitialForm(
  table: VisibilityTable,
  input: ConditionsInput,
  defaultUnit: VisibilityUnit,
): SnowIntensityForm {
  const { intensitySource, lighting, temperatureC } = input;
  // Using a METAR's visibility again would drop its reported intensity, so it is not offered.
  const visibility =
    intensitySource?.kind === 'visibility' && !intensitySource.reportedIntensity
      ? intensitySource.visibility
      : null;
  return {
    visibilityText: visibility ? String(visibility.value) : '',
    unit: visibility?.unit ?? defaultUnit,
    lighting,
    band:
      getVisibilityBands(table).find((band) => temperatureC !== null && isInBand(band, temperatureC)) ?? null,
  };
}

export function decodeForm(table: VisibilityTable, form: SnowIntensityForm): SnowIntensityResult {
  const { lighting, band } = form;
  const parsed = parseVisibility(form.visibilityText, form.unit);
  if (parsed.kind !== 'valid') return { kind: 'incomplete', missingInput: 'visibility' };
  if (lighting === null) return { kind: 'incomplete', missingInput: 'lighting' };

  const { visibility } = parsed;
  const cell = band === null ? null : findVisibilityCell(table, { visibility, lighting, band });
  return cell ? { kind: 'decoded', visibility, cell } : { kind: 'incomplete', missingInput: 'band' };
}

/** A band is not a temperature: `temperatureC` is kept if it lies in the band, and cleared otherwise. */
export function getSnowIntensityChanges(
  { weather, temperatureC }: ConditionsInput,
  { visibility, cell }: DecodedIntensity,
): Partial<ConditionsInput> {
  return {
    weather: weather !== null && isSnowWeather(weather) ? weather : 'snow',
    temperatureC: temperatureC !== null && isInBand(cell.band, temperatureC) ? temperatureC : null,
    lighting: cell.lighting,
    intensitySource: { kind: 'visibility', visibility, reportedIntensity: null },
  };
}
