import type { IconName } from '../../components/Icon';
import { WEATHER_ICONS } from '../../components/weatherIcons';
import { WEATHERS } from '../../services/dataset/vocabulary';
import type { DetailTarget, ReferenceEntry, SectionId } from '../../services/reference/referenceEntries';

export const KIND_ICONS: Record<Exclude<ReferenceEntry['kind'], 'section'>, IconName> = {
  table: 'table',
  fluid: 'flask-outline',
  application: 'format-list-numbered',
  weather: 'weather-snowy-rainy',
  term: 'book-open-outline',
  snowIntensity: 'eye-outline',
  runwayMatrix: 'road-variant',
};

const SECTION_ICONS: Record<SectionId, IconName> = {
  tables: KIND_ICONS.table,
  fluids: KIND_ICONS.fluid,
  application: KIND_ICONS.application,
  weather: KIND_ICONS.weather,
  terms: KIND_ICONS.term,
};

export function getEntryIcon(entry: ReferenceEntry | DetailTarget): IconName {
  if (entry.kind === 'section') return SECTION_ICONS[entry.id];
  const weather = entry.kind === 'weather' && WEATHERS.find((value) => value === entry.id);
  return weather ? WEATHER_ICONS[weather] : KIND_ICONS[entry.kind];
}
