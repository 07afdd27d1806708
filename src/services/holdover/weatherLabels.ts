import type { IcePelletWeather, Intensity, Weather } from '../dataset/vocabulary';
import type { Conditions } from './holdoverTypes';
import { isIcePelletWeather, isLightSnowWithRain } from './weather';

export const WEATHER_LABELS: Record<Weather, string> = {
  activeFrost: 'Active frost',
  freezingFog: 'Freezing fog',
  snow: 'Snow',
  snowWithFreezingFog: 'Snow with freezing fog',
  snowWithRain: 'Snow with rain',
  freezingDrizzle: 'Freezing drizzle',
  freezingRain: 'Freezing rain',
  rainOnColdSoakedWing: 'Rain on cold-soaked wing',
  icePellets: 'Ice pellets',
  icePelletsWithSnow: 'Ice pellets with snow',
  icePelletsWithFreezingDrizzle: 'Ice pellets with freezing drizzle',
  icePelletsWithDrizzle: 'Ice pellets with drizzle',
  icePelletsWithFreezingRain: 'Ice pellets with freezing rain',
  icePelletsWithRain: 'Ice pellets with rain',
  icePelletsWithFreezingRainAndSnow: 'Ice pellets with freezing rain and snow',
  icePelletsWithRainAndSnow: 'Ice pellets with rain and snow',
  hail: 'Hail',
  otherMixture: 'Other mixed precipitation',
};

export const INTENSITY_LABELS: Record<Intensity, string> = {
  veryLight: 'Very light',
  light: 'Light',
  moderate: 'Moderate',
  heavy: 'Heavy',
};

/** The other components of each allowance table row, with their intensities (Tables pp. 68-71). */
const ICE_PELLET_COMPONENTS: Record<IcePelletWeather, Partial<Record<Intensity, string>>> = {
  icePellets: {},
  icePelletsWithSnow: { light: 'light snow', moderate: 'moderate snow' },
  icePelletsWithFreezingDrizzle: {
    light: 'light freezing drizzle',
    moderate: 'light or moderate freezing drizzle',
  },
  icePelletsWithDrizzle: { light: 'light drizzle', moderate: 'light or moderate drizzle' },
  icePelletsWithFreezingRain: { light: 'light freezing rain' },
  icePelletsWithRain: { light: 'light rain', moderate: 'moderate rain' },
  icePelletsWithFreezingRainAndSnow: { light: 'light freezing rain and light snow' },
  icePelletsWithRainAndSnow: { light: 'light rain and light snow' },
};

/** Returns for example "Light snow" or "Light ice pellets with light rain". */
export function formatWeather({ weather, intensity }: Omit<Conditions, 'temperatureC'>): string {
  if (intensity === null) return WEATHER_LABELS[weather];

  const intensityLabel = INTENSITY_LABELS[intensity];
  const components = isIcePelletWeather(weather) ? ICE_PELLET_COMPONENTS[weather][intensity] : undefined;
  if (components) return `${intensityLabel} ice pellets with ${components}`;
  if (isLightSnowWithRain({ weather, intensity })) return `${intensityLabel} snow with light rain or drizzle`;
  return `${intensityLabel} ${WEATHER_LABELS[weather].toLowerCase()}`;
}
