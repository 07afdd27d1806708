import type { Visibility, VisibilityUnit } from '../dataset/vocabulary';
import { parseVisibility } from '../holdover/parseVisibility';

interface MetarRemarks {
  surfaceVisibility: Visibility | null;
  unreadableGroups: string[];
  isWeatherSensorOff: boolean;
  isFreezingRainSensorOff: boolean;
}

/** Captures the amount, which for a variable visibility ("1/2V1") is the lower limit. */
const SURFACE_VISIBILITY_PATTERN = /\bSFC ?VIS\b ?(\d \d\d?\/\d\d?(?!\d)|[^ V]*)/;
const WEATHER_SENSOR_OFF_PATTERN = /\b(?:PWINO|WX MISG)\b/;
const FREEZING_RAIN_SENSOR_OFF_PATTERN = /\b(?:FZRANO|ICG MISG)\b/;

/** `bodyUnit` is the unit of the visibility in the body; the remarks do not repeat it. */
export function parseRemarks(remarksText: string, bodyUnit: VisibilityUnit): MetarRemarks {
  const [surfaceVisibilityGroup, amountText = ''] = SURFACE_VISIBILITY_PATTERN.exec(remarksText) ?? [];
  const parsed = parseVisibility(amountText, bodyUnit);
  const surfaceVisibility = parsed.kind === 'valid' ? parsed.visibility : null;

  return {
    surfaceVisibility,
    unreadableGroups: surfaceVisibilityGroup && !surfaceVisibility ? [surfaceVisibilityGroup.trim()] : [],
    isWeatherSensorOff: WEATHER_SENSOR_OFF_PATTERN.test(remarksText),
    isFreezingRainSensorOff: FREEZING_RAIN_SENSOR_OFF_PATTERN.test(remarksText),
  };
}
