import {
  ICE_PELLET_WEATHERS,
  INTENSITIES,
  type IcePelletWeather,
  type Intensity,
  type Weather,
} from '../dataset/vocabulary';
import type { Conditions } from './holdoverTypes';

const ICE_PELLET_WEATHER_SET: ReadonlySet<Weather> = new Set(ICE_PELLET_WEATHERS);
const REPORTED_INTENSITIES: readonly Intensity[] = ['light', 'moderate', 'heavy'];
const NO_INTENSITIES: readonly Intensity[] = [];

export function isIcePelletWeather(weather: Weather): weather is IcePelletWeather {
  return ICE_PELLET_WEATHER_SET.has(weather);
}

/** True for weather whose intensity comes from the visibility table (Tables p. 74). */
export function isSnowWeather(weather: Weather): boolean {
  return weather === 'snow' || weather === 'snowWithFreezingFog' || weather === 'snowWithRain';
}

/** True for the snow with rain that takes the times of light freezing rain (Tables p. 33, note 8). */
export function isLightSnowWithRain({ weather, intensity }: Omit<Conditions, 'temperatureC'>): boolean {
  return weather === 'snowWithRain' && (intensity === 'veryLight' || intensity === 'light');
}

export function getIntensities(weather: Weather): readonly Intensity[] {
  if (isSnowWeather(weather)) return INTENSITIES;
  if (weather === 'freezingRain' || isIcePelletWeather(weather)) return REPORTED_INTENSITIES;
  return NO_INTENSITIES;
}

export function getHeavierIntensity(first: Intensity, second: Intensity): Intensity {
  return INTENSITIES.indexOf(first) >= INTENSITIES.indexOf(second) ? first : second;
}

/** True for hail, heavy ice pellets, and moderate or heavy freezing rain (GI p. 13). */
export function isTakeOffProhibited({ weather, intensity }: Omit<Conditions, 'temperatureC'>): boolean {
  if (weather === 'freezingRain') return intensity === 'moderate' || intensity === 'heavy';
  return weather === 'hail' || (isIcePelletWeather(weather) && intensity === 'heavy');
}
