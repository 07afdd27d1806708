import type { ReactElement } from 'react';

import { SECTION_TITLES } from '../../../services/reference/indexEntries';
import { createArticleEntries } from '../../../services/reference/referenceEntries';
import { TERM_GROUPS } from '../../../services/reference/terms/termGroups';
import { WEATHER_GROUPS } from '../../../services/reference/weather/weatherGroups';
import type { ReferenceScreenProps } from '../referenceRoutes';
import { ListDetailScreen } from './ListDetailScreen';

const WEATHER_ENTRIES = createArticleEntries('weather', WEATHER_GROUPS);
const TERM_ENTRIES = createArticleEntries('term', TERM_GROUPS);

export function WeatherListScreen({ navigation }: ReferenceScreenProps<'WeatherList'>): ReactElement {
  return (
    <ListDetailScreen
      title={SECTION_TITLES.weather}
      subtitle={`${WEATHER_ENTRIES.length} conditions`}
      onBack={navigation.goBack}
      authority="FAA"
      entries={WEATHER_ENTRIES}
      resolveDetail={(openedTarget) => openedTarget ?? WEATHER_ENTRIES[0]}
      hasIcons
    />
  );
}

export function TermListScreen({ navigation }: ReferenceScreenProps<'TermList'>): ReactElement {
  return (
    <ListDetailScreen
      title={SECTION_TITLES.terms}
      subtitle={`${TERM_ENTRIES.length} definitions`}
      onBack={navigation.goBack}
      authority="FAA"
      entries={TERM_ENTRIES}
      resolveDetail={(openedTarget) => openedTarget ?? TERM_ENTRIES[0]}
    />
  );
}
