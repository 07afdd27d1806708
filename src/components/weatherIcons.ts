import type { Weather } from '../services/dataset/vocabulary';
import type { IconName } from './Icon';

export const WEATHER_ICONS: Record<Weather, IconName> = {
  activeFrost: 'snowflake-variant',
  freezingFog: 'weather-fog',
  snow: 'weather-snowy',
  snowWithFreezingFog: 'weather-snowy-heavy',
  snowWithRain: 'weather-snowy-rainy',
  freezingDrizzle: 'water-outline',
  freezingRain: 'weather-pouring',
  rainOnColdSoakedWing: 'weather-rainy',
  icePellets: 'dots-hexagon',
  icePelletsWithSnow: 'weather-snowy',
  icePelletsWithFreezingDrizzle: 'water-outline',
  icePelletsWithDrizzle: 'water',
  icePelletsWithFreezingRain: 'weather-pouring',
  icePelletsWithRain: 'weather-rainy',
  icePelletsWithFreezingRainAndSnow: 'weather-snowy-rainy',
  icePelletsWithRainAndSnow: 'weather-snowy-rainy',
  hail: 'weather-hail',
  otherMixture: 'weather-cloudy-alert',
};
